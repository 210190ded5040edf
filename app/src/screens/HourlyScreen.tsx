import { ScreenFrame } from '@components/common/ScreenFrame';
import { NoForecast } from '@components/forecast/NoForecast';
import { PullToRefresh } from '@components/forecast/PullToRefresh';
import { HourlyForecast } from '@components/hourly/HourlyForecast';
import { useLanguage } from '@i18n/index';
import { selectBundle } from '@store/forecast';
import { useAppSelector } from '@store/hooks';
import { selectPlace } from '@store/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const HourlyScreen = (): ReactElement => {
  const { t } = useTranslation();
  const lang = useLanguage();
  const place = useAppSelector(selectPlace);
  const bundle = useAppSelector(selectBundle);
  return (
    <ScreenFrame title={t('tabs.Hourly')} subtitle={place?.name[lang]}>
      <PullToRefresh testID="hourly">
        {bundle ? <HourlyForecast bundle={bundle} /> : <NoForecast />}
      </PullToRefresh>
    </ScreenFrame>
  );
};

export default HourlyScreen;
