import { SIZES } from '@assets/theme';
import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A thumb-sized button that shows when it is pressed. */
export const Touchable = ({ style, ...rest }: Props): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.target,
    minWidth: SIZES.target,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
