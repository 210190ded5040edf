import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  hint,
  children,
}: Props): ReactElement => (
  <View style={styles.state}>
    <Icon name={icon} size={48} tone="accent" />
    <AppText variant="title" style={styles.centred}>
      {title}
    </AppText>
    {hint ? (
      <AppText tone="textSoft" style={styles.centred}>
        {hint}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  centred: { textAlign: 'center', alignSelf: 'stretch' },
});
