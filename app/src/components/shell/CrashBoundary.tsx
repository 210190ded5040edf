import { useTheme } from '@assets/theme';
import { EmptyState } from '@components/common/EmptyState';
import { PillButton } from '@components/common/PillButton';
import { Component } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

interface CrashProps {
  onRetry: () => void;
  onLeave?: () => void;
}

const Crash = ({ onRetry, onLeave }: CrashProps): ReactElement => {
  const { t } = useTranslation('shell');
  return (
    <ScrollView
      testID="crash"
      style={{ backgroundColor: useTheme().colors.screen }}
      contentContainerStyle={styles.centred}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}>
        <PillButton label={t('crash.retry')} onPress={onRetry} />
        {onLeave ? (
          <PillButton secondary label={t('back')} onPress={onLeave} />
        ) : null}
      </EmptyState>
    </ScrollView>
  );
};

interface Props extends Pick<CrashProps, 'onLeave'> {
  children: ReactNode;
}

/** Keeps a fault in one screen from blanking the app. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Crash
        onRetry={() => this.setState({ hasCrashed: false })}
        onLeave={this.props.onLeave}
      />
    );
  }
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
});
