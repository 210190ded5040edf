// The phone around the app: storage, clock, network, language and app state.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

const appStateListeners = new Set<(status: string) => void>();
const networkListeners = new Set<(state: object) => void>();
let isConnected = true;

/** Lets time pass, with every timer and promise that falls due. */
export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export const setLanguage = (languageTag: 'en' | 'ko') =>
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({ languageTag, isRTL: false });

export const setAppState = async (status: 'active' | 'background') => {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await pass();
};

/** Leaves the app, sleeps with no timer firing, and comes back. */
export const leaveAndReturn = async (awayMs = 0) => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + awayMs);
  await setAppState('active');
};

export const isOnline = () => isConnected;

export const setOnline = async (online: boolean) => {
  isConnected = online;
  act(() => networkListeners.forEach((listener) => listener({ isConnected })));
  await pass();
};

/** Writes one slice as an earlier run of the app would have left it. */
export const storeSlice = (name: string, fields: object, version = 1) =>
  AsyncStorage.setItem(
    `persist:${name}`,
    JSON.stringify(
      Object.fromEntries(
        Object.entries({
          ...fields,
          _persist: { version, rehydrated: true },
        }).map(([field, value]) => [field, JSON.stringify(value)])
      )
    )
  );

/** A new English phone, online, on fake timers. Call it before each test. */
export const resetPhone = async (now: number) => {
  jest.useFakeTimers({ now });
  await AsyncStorage.clear();
  setLanguage('en');

  AppState.currentState = 'active';
  appStateListeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  isConnected = true;
  networkListeners.clear();
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  });
};
