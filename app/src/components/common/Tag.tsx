import { useTheme } from '@assets/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/** A short status beside a name, such as "Expired". */
export const Tag = ({
  text,
  tone,
}: {
  text: string;
  tone: 'danger' | 'notice';
}): ReactElement => (
  <View
    style={[styles.tag, { backgroundColor: useTheme().colors[`${tone}Fill`] }]}>
    <AppText variant="caption" bold tone={tone}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: { borderRadius: 4, paddingHorizontal: 6, flexShrink: 1 },
});
