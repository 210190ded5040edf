import { Notice } from '@components/common/Notice';
import { useLanguage } from '@i18n/index';
import { formatStamp, isExpired, stampOf } from '@weather-prep/core';
import type { ForecastBundle, Instant } from '@weather-prep/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Gives the age of hours and days that are still shown past their validity. */
export const ExpiredForecastNotice = ({
  bundle,
  now,
}: {
  bundle: ForecastBundle;
  now: Instant;
}): ReactElement | null => {
  const { t } = useTranslation('forecast');
  const lang = useLanguage();
  const stamp = stampOf(bundle, 'shortRange');
  if (!stamp || !isExpired(stamp, now)) return null;
  return (
    <Notice
      tone="danger"
      icon="clock-alert-outline"
      text={t('expiredForecast', {
        time: formatStamp(lang, Date.parse(stamp.issuedAt), now),
      })}
    />
  );
};
