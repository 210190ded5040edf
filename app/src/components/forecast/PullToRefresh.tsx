import { useTheme } from '@assets/theme';
import { refreshForecast } from '@store/forecast';
import { useAppDispatch } from '@store/hooks';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';

/** The wheel turns only for a pull: an automatic refresh must not move the page. */
export const PullToRefresh = (props: ScrollViewProps): ReactElement => {
  const dispatch = useAppDispatch();
  const { accent, card } = useTheme().colors;
  const [isPulled, setIsPulled] = useState(false);
  const onRefresh = async (): Promise<void> => {
    setIsPulled(true);
    await dispatch(refreshForecast());
    setIsPulled(false);
  };
  return (
    <ScrollView
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={onRefresh}
          tintColor={accent}
          colors={[accent]}
          progressBackgroundColor={card}
        />
      }
      {...props}
    />
  );
};
