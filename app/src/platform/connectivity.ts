import NetInfo from '@react-native-community/netinfo';

/** Reports the present state and then each change. Returns the way to stop. */
export const watchConnectivity = (
  listener: (isOnline: boolean) => void
): (() => void) => {
  // Left alone, the library polls a Google address wherever the system gives no reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasOnline: boolean | undefined;
  // Android also reports each change of signal strength.
  return NetInfo.addEventListener(({ isConnected }) => {
    // Null means not known yet, which is no reason to say "offline".
    const isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listener(isOnline);
    wasOnline = isOnline;
  });
};
