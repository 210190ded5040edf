import { EmptyState } from '@components/common/EmptyState';
import { PanelBar } from '@components/common/PanelBar';
import { useLanguage } from '@i18n/index';
import { useAppSelector } from '@store/hooks';
import { selectPlace, selectRecentPlaces } from '@store/location';
import type { Place, Region } from '@weather-prep/core';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { LocationNotice } from './LocationNotice';
import { PickerRow } from './PickerRow';
import {
  browseEntries,
  fullName,
  savedEntry,
  searchEntries,
} from './regionEntries';
import type { RegionEntry } from './regionEntries';

interface Props {
  query: string;
  /** The regions opened so far, from the province down. */
  path: Region[];
  onOpen: (region: Region) => void;
  onChoose: (place: Place) => void;
  onLocate: () => void;
}

export const RegionList = ({
  query,
  path,
  onOpen,
  onChoose,
  onLocate,
}: Props): ReactElement => {
  const { t } = useTranslation('places');
  const lang = useLanguage();
  const activeCode = useAppSelector(selectPlace)?.code;
  const recents = useAppSelector(selectRecentPlaces);
  const parent = path.at(-1);
  const entries = useMemo(
    () =>
      query ? searchEntries(lang, t, query) : browseEntries(lang, t, parent),
    [lang, t, query, parent]
  );

  const row = ({ place, opens, ...words }: RegionEntry): ReactElement => {
    const isActive = !opens && place.code === activeCode;
    const mark = isActive ? 'check' : undefined;
    return (
      <PickerRow
        key={place.code}
        testID={`region-${place.code}`}
        label={[words.title, words.subtitle, isActive && t('picker.selected')]
          .filter(Boolean)
          .join(', ')}
        trailing={opens ? 'chevron-right' : mark}
        onPress={() => (opens ? onOpen(opens) : onChoose(place))}
        {...words}
      />
    );
  };

  const header = parent ? (
    <PanelBar title={path.map((step) => fullName(lang, step)).join(' › ')} />
  ) : (
    <View>
      <LocationNotice />
      <PickerRow
        testID="use-location"
        leading="crosshairs-gps"
        title={t('useLocation')}
        onPress={onLocate}
      />
      {recents.length > 0 && <PanelBar title={t('picker.recent')} />}
      {recents.map((place) => row(savedEntry(lang, place)))}
      <PanelBar title={t('picker.provinces')} />
    </View>
  );

  return (
    <FlatList
      // A new list starts at its top.
      key={query || parent?.code}
      data={entries}
      keyExtractor={({ place }) => place.code}
      renderItem={({ item }) => row(item)}
      initialNumToRender={17}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={query ? null : header}
      ListEmptyComponent={
        <View role="alert">
          <EmptyState
            icon="map-search-outline"
            title={t('picker.noMatch')}
            hint={t('picker.noMatchHint')}
          />
        </View>
      }
    />
  );
};
