import { Icon } from '@components/common/Icon';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { Touchable } from '@components/common/Touchable';
import { RegionList } from '@components/places/RegionList';
import { SearchBox } from '@components/places/SearchBox';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '@store/hooks';
import { chooseRegion, locateMe } from '@store/location';
import type { Place, Region } from '@weather-prep/core';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';

const RegionPicker = (): ReactElement => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation('places');
  const [query, setQuery] = useState('');
  const [path, setPath] = useState<Region[]>([]);

  const leave = (): void => {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.goBack();
  };

  const stepBack = (): true => {
    if (path.length === 0) leave();
    else if (query) setQuery('');
    else setPath(path.slice(0, -1));
    return true;
  };

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', stepBack);
    return () => presses.remove();
  });

  const onChoose = (place: Place): void => {
    dispatch(chooseRegion(place));
    leave();
  };

  const onLocate = async (): Promise<void> => {
    if (await dispatch(locateMe())) leave();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenFrame
        title={t('chooseRegion')}
        left={
          <Touchable
            testID="picker-back"
            aria-label={t('shell:back')}
            onPress={stepBack}
            style={styles.back}>
            <Icon name="arrow-left" />
          </Touchable>
        }>
        <SearchBox query={query} onChange={setQuery} />
        <RegionList
          query={query.trim()}
          path={path}
          onOpen={(region) => setPath([...path, region])}
          onChoose={onChoose}
          onLocate={onLocate}
        />
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
};

/** A tab stays mounted once left; the picker must start afresh each time. */
const RegionPickerScreen = (): ReactElement | null =>
  useIsFocused() ? <RegionPicker /> : null;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { alignItems: 'center' },
});

export default RegionPickerScreen;
