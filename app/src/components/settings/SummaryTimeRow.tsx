import { TimePicker } from '@platform/TimePicker';
import { isOffKoreaTime } from '@platform/timeZone';
import { selectAlertChoices, summaryTimeChosen } from '@store/alerts';
import { selectNow } from '@store/clock';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './Row';

export const SummaryTimeRow = (): ReactElement => {
  const dispatch = useAppDispatch();
  const { t } = useTranslation('settings');
  const { summaryTime: time } = useAppSelector(selectAlertChoices);
  const isAbroad = useAppSelector((state) => isOffKoreaTime(selectNow(state)));
  const [isOpen, setIsOpen] = useState(false);

  const pick = (picked: string): void => {
    // Closed first: Android's picker opens again if its date changes while it is visible.
    setIsOpen(false);
    dispatch(summaryTimeChosen(picked));
  };
  return (
    <>
      <Row
        testID="summary-time"
        label={t('alerts.summaryTime')}
        value={isAbroad ? t('alerts.inKoreaTime', { time }) : time}
        onPress={() => setIsOpen(true)}
      />
      <TimePicker
        isOpen={isOpen}
        time={time}
        onPick={pick}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
};
