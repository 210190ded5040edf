import { SIZES } from '@assets/theme';
import { AppText } from '@components/common/AppText';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { useEvidence } from '@components/evidence/useEvidence';
import { DataBanner } from '@components/forecast/DataBanner';
import { ExpiredForecastNotice } from '@components/forecast/ExpiredForecastNotice';
import { NoForecast } from '@components/forecast/NoForecast';
import { PullToRefresh } from '@components/forecast/PullToRefresh';
import type { OpenEvidence } from '@components/forecast/VerdictRow';
import { ColumnHeadings } from '@components/week/ColumnHeadings';
import { DayRow } from '@components/week/DayRow';
import { useLanguage } from '@i18n/index';
import { selectWeekVerdicts } from '@store/checklist';
import { selectNow } from '@store/clock';
import { selectBundle } from '@store/forecast';
import { useAppSelector } from '@store/hooks';
import { selectPlace } from '@store/location';
import { activeWarnings, weekFrom } from '@weather-prep/core';
import type { ForecastBundle, KoreaDate } from '@weather-prep/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const Days = ({
  bundle,
  onOpen,
}: {
  bundle: ForecastBundle;
  onOpen: OpenEvidence;
}): ReactElement => {
  const { t } = useTranslation('forecast');
  const now = useAppSelector(selectNow);
  const verdicts = useAppSelector(selectWeekVerdicts);
  const [openDate, setOpenDate] = useState<KoreaDate | null>(null);
  const days = weekFrom(bundle, now);
  const temperatures = days
    .flatMap(({ minC, maxC }) => [minC, maxC])
    .filter((value) => value !== null);

  return (
    <>
      <DataBanner bundle={bundle} />
      <ExpiredForecastNotice bundle={bundle} now={now} />
      <ColumnHeadings />
      {days.map((day, index) => (
        <DayRow
          key={day.date}
          index={index}
          day={day}
          verdicts={verdicts[index] ?? []}
          warnings={index === 0 ? activeWarnings(bundle, now) : []}
          scale={[Math.min(...temperatures), Math.max(...temperatures)]}
          isOpen={day.date === openDate}
          onToggle={() => setOpenDate(day.date === openDate ? null : day.date)}
          onOpen={onOpen}
        />
      ))}
      <AppText variant="caption" tone="textSoft" style={styles.note}>
        {t('weekNote')}
      </AppText>
    </>
  );
};

const WeekScreen = (): ReactElement => {
  const { t } = useTranslation();
  const lang = useLanguage();
  const place = useAppSelector(selectPlace);
  const bundle = useAppSelector(selectBundle);
  const evidence = useEvidence();
  return (
    <ScreenFrame title={t('tabs.Week')} subtitle={place?.name[lang]}>
      <PullToRefresh testID="week">
        {bundle ? (
          <Days bundle={bundle} onOpen={evidence.open} />
        ) : (
          <NoForecast />
        )}
      </PullToRefresh>
      {evidence.sheet}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  note: { padding: SIZES.margin },
});

export default WeekScreen;
