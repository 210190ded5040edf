import { mayBeExact, openAlarmSettings } from '@platform/notifications';
import { selectNow } from '@store/clock';
import { useAppSelector } from '@store/hooks';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './Row';

/** Shown only while Android may delay the summary. */
export const ExactAlarmRow = (): ReactElement | null => {
  const { t } = useTranslation('settings');
  // The clock also ticks on coming back from the system's settings.
  const now = useAppSelector(selectNow);
  const [isExact, setIsExact] = useState(true);
  useEffect(() => {
    mayBeExact().then(setIsExact, console.warn);
  }, [now]);

  if (isExact) return null;
  return (
    <Row
      testID="allow-alarms"
      icon="open-in-new"
      label={t('alerts.allowAlarms')}
      hint={t('alerts.allowAlarmsHint')}
      onPress={() => openAlarmSettings().catch(console.warn)}
    />
  );
};
