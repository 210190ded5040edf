import { ScreenFrame } from '@components/common/ScreenFrame';
import { HourlyForecast } from '@components/hourly/HourlyForecast';
import { useLanguage } from '@i18n/index';
import { selectBundle } from '@store/forecast';
import { useAppSelector } from '@store/hooks';
import { selectPlace } from '@store/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

const HourlyScreen = (): ReactElement => {
  const { t } = useTranslation('hourly');
  const lang = useLanguage();
  const place = useAppSelector(selectPlace);
  const bundle = useAppSelector(selectBundle);
  return (
    <ScreenFrame title={t('title')} subtitle={place?.name[lang]}>
      <ScrollView>{bundle && <HourlyForecast bundle={bundle} />}</ScrollView>
    </ScreenFrame>
  );
};

export default HourlyScreen;
