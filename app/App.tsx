import { Root } from '@navigators/Root';
import { createAppStore } from '@store/index';
import type { AppStore } from '@store/index';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

interface Props {
  createStore?: () => AppStore;
}

const App = ({ createStore = createAppStore }: Props): ReactElement => {
  const [store, setStore] = useState<AppStore>();

  // Made on mounting, not on import: a widget's task loads this file too.
  useEffect(() => {
    const opening = createStore();
    opening.restored.then(() => setStore(opening));
    return () => void opening.close();
  }, [createStore]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {store ? (
        <Provider store={store}>
          <Root />
        </Provider>
      ) : (
        <ActivityIndicator aria-hidden style={styles.fill} />
      )}
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default App;
