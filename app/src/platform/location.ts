import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { check, PERMISSIONS, request } from 'react-native-permissions';

/** `off`: location is switched off for the whole phone, which is not a refusal. */
export type LocationAccess = 'granted' | 'denied' | 'off';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface FixLimits {
  timeout: number;
  maximumAge: number;
}

export const locationAccess = async (
  mayPrompt: boolean
): Promise<LocationAccess> => {
  const isIos = Platform.OS === 'ios';
  const status = await (mayPrompt ? request : check)(
    isIos
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
  );
  if (status === 'granted') return 'granted';
  if (status === 'unavailable') return 'off';
  // iOS reports its master switch as a refusal. Once blocked, asking shows no prompt.
  const isOff =
    isIos &&
    status === 'blocked' &&
    (await Geolocation.requestAuthorization('whenInUse')) === 'disabled';
  return isOff ? 'off' : 'denied';
};

/** An approximate fix, or null when the phone cannot get one. */
export const currentFix = (limits: FixLimits): Promise<Coordinates | null> =>
  new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      {
        ...limits,
        accuracy: { android: 'balanced', ios: 'hundredMeters' },
        // Android's own location service, in place of Google's client.
        forceLocationManager: true,
      }
    );
  });
