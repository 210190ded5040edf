import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Spoken } from './Spoken';
import { Touchable } from './Touchable';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  label: string;
  children: ReactNode;
}

/**
 * A button whose figures are spoken in words. On the web a button's own label
 * must repeat its visible text, so there the words go on its content.
 */
export const SpokenButton = ({
  label,
  children,
  ...rest
}: Props): ReactElement =>
  Platform.OS === 'web' ? (
    <Touchable {...rest}>
      <Spoken label={label} style={styles.boxless}>
        {children}
      </Spoken>
    </Touchable>
  ) : (
    <Touchable aria-label={label} {...rest}>
      {children}
    </Touchable>
  );

const styles = StyleSheet.create({ boxless: { display: 'contents' } });
