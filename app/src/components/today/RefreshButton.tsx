import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { Touchable } from '@components/common/Touchable';
import { useLanguage } from '@i18n/index';
import { refreshForecast, selectIsRefreshing } from '@store/forecast';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { formatStamp, KOREA_OFFSET, MINUTE, speak } from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** The time of the last update, and a way to refresh for those who cannot pull. */
export const RefreshButton = ({
  updatedAt,
  now,
}: {
  updatedAt: Instant;
  now: Instant;
}): ReactElement => {
  const { t } = useTranslation('forecast');
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const isAbroad = new Date(now).getTimezoneOffset() * -MINUTE !== KOREA_OFFSET;
  const updated = t(isAbroad ? 'updatedKst' : 'updated', {
    time: formatStamp(lang, updatedAt, now),
  });
  return (
    <Touchable
      testID="refresh"
      aria-label={`${speak(lang, updated)}, ${t('refresh')}`}
      aria-busy={isRefreshing}
      onPress={() => dispatch(refreshForecast())}
      style={styles.button}>
      <AppText variant="caption" tone="onSky" style={styles.text}>
        {updated}
      </AppText>
      <Icon
        name={isRefreshing ? 'dots-horizontal' : 'refresh'}
        size={18}
        tone="onSky"
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 'auto',
    flexShrink: 1,
  },
  text: { flexShrink: 1 },
});
