import { SIZES } from '@assets/theme';
import { AppText } from '@components/common/AppText';
import { PanelBar } from '@components/common/PanelBar';
import { DataBanner } from '@components/forecast/DataBanner';
import { ExpiredForecastNotice } from '@components/forecast/ExpiredForecastNotice';
import { useLanguage } from '@i18n/index';
import { selectNow } from '@store/clock';
import { useAppSelector } from '@store/hooks';
import {
  formatDay,
  hoursFrom,
  koreaHour,
  startOfHour,
} from '@weather-prep/core';
import type { ForecastBundle } from '@weather-prep/core';
import { Fragment, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HourlyChart } from './HourlyChart';
import { ColumnTitles, HourRow, useFitsTable } from './HourRow';

const HOURS_SHOWN = 24;

export const HourlyForecast = ({
  bundle,
}: {
  bundle: ForecastBundle;
}): ReactElement => {
  const { t } = useTranslation('hourly');
  const lang = useLanguage();
  const fitsTable = useFitsTable();
  const now = useAppSelector(selectNow);
  const thisHour = startOfHour(now);
  const hours = useMemo(
    () => hoursFrom(bundle, thisHour, HOURS_SHOWN),
    [bundle, thisHour]
  );

  return (
    <>
      <DataBanner bundle={bundle} />
      <ExpiredForecastNotice bundle={bundle} now={now} />
      <HourlyChart hours={hours} />
      {hours.map((hour, index) => {
        const at = Date.parse(hour.time);
        const startsDay = index === 0 || koreaHour(at) === 0;
        return (
          <Fragment key={hour.time}>
            {startsDay && (
              <PanelBar title={t(index === 0 ? 'today' : 'tomorrow')}>
                <AppText variant="caption" tone="textSoft">
                  {formatDay(lang, at)}
                </AppText>
              </PanelBar>
            )}
            {startsDay && fitsTable && <ColumnTitles />}
            <HourRow hour={hour} index={index} />
          </Fragment>
        );
      })}
      <AppText variant="caption" tone="textSoft" style={styles.note}>
        {t('note')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({ note: { padding: SIZES.margin } });
