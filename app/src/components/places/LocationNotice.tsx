import { Icon } from '@components/common/Icon';
import { Notice } from '@components/common/Notice';
import { Touchable } from '@components/common/Touchable';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  problemDismissed,
  selectIsLocating,
  selectLocationProblem,
} from '@store/location';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

/** Says that a fix is on its way, or why there is none. */
export const LocationNotice = (): ReactElement | null => {
  const dispatch = useAppDispatch();
  const { t } = useTranslation('places');
  const isLocating = useAppSelector(selectIsLocating);
  const problem = useAppSelector(selectLocationProblem);
  const status = isLocating ? 'locating' : problem;
  const text = status && t(`status.${status}`);

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <Notice
      testID="location-notice"
      icon={isLocating ? 'crosshairs-gps' : 'map-marker-off-outline'}
      text={text}>
      {isLocating ? null : (
        <Touchable
          aria-label={t('dismiss')}
          onPress={() => dispatch(problemDismissed())}
          style={styles.dismiss}>
          <Icon name="close" size={20} tone="notice" />
        </Touchable>
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  dismiss: { alignItems: 'center', marginRight: -12 },
});
