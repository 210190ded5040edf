import { LocationNotice } from '@components/places/LocationNotice';
import { useLanguage } from '@i18n/index';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  chooseRegion,
  locateMe,
  selectLocationMode,
  selectPlace,
} from '@store/location';
import type { Place } from '@weather-prep/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from './Row';
import { Section } from './Section';

export const LocationSection = (): ReactElement => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { t } = useTranslation('settings');
  const lang = useLanguage();
  const mode = useAppSelector(selectLocationMode);
  const place = useAppSelector(selectPlace);

  const fullName = ({ name, parent }: Place): string =>
    parent[lang]
      ? t('places:picker.path', { name: name[lang], parent: parent[lang] })
      : name[lang];
  const openPicker = (): void => navigation.navigate('RegionPicker');
  return (
    <Section title={t('location.title')}>
      <View>
        <Row
          testID="location-current"
          label={t('location.current')}
          hint={t('location.currentHint')}
          isChosen={mode === 'current'}
          onPress={() => dispatch(locateMe())}
        />
        {isFocused && <LocationNotice />}
      </View>
      <Row
        testID="location-manual"
        label={t('location.manual')}
        isChosen={mode === 'manual'}
        onPress={() => (place ? dispatch(chooseRegion(place)) : openPicker())}
      />
      <Row
        testID="change-region"
        label={t('location.region')}
        value={place ? fullName(place) : t('places:chooseRegion')}
        onPress={openPicker}
      />
    </Section>
  );
};
