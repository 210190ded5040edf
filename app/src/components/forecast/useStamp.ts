import { useLanguage } from '@i18n/index';
import { isOffKoreaTime } from '@platform/timeZone';
import { formatStamp } from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';
import { useTranslation } from 'react-i18next';

/** Formats a time that someone may hold against their phone's own clock. */
export const useStamp = (now: Instant): ((at: Instant) => string) => {
  const { t } = useTranslation('forecast');
  const lang = useLanguage();
  return (at) => {
    const time = formatStamp(lang, at, now);
    return isOffKoreaTime(now) ? t('inKoreaTime', { time }) : time;
  };
};
