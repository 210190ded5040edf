import { watchConnectivity } from '@platform/connectivity';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { useAppDispatch } from './hooks';
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  connectivityChanged,
} from './lifecycle';

/** Tells the store what the phone does. Its caller draws the first screen. */
export const useLifecycle = (): void => {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      watchConnectivity((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch]
  );

  useEffect(() => {
    let hasLaunched = false;
    const onShown = (): void => {
      dispatch(hasLaunched ? appForegrounded() : appLaunched());
      hasLaunched = true;
    };
    const onChange = (status: AppStateStatus): void => {
      if (status === 'active') onShown();
      if (status === 'background') dispatch(appBackgrounded());
    };
    const frame = requestAnimationFrame(() => {
      // iOS also starts the app unseen, for a background wake-up.
      if (!hasLaunched && AppState.currentState !== 'background') onShown();
    });
    const subscription = AppState.addEventListener('change', onChange);
    return () => {
      cancelAnimationFrame(frame);
      subscription.remove();
    };
  }, [dispatch]);
};
