import Geolocation from 'react-native-geolocation-service';
import { check, request } from 'react-native-permissions';

export const TOKYO = { lat: 35.68, lon: 139.77 };

/** The permission, and where the phone is: a point, `error` or `silent` for a phone that never calls back. */
export const setGps = ({ permission = 'granted', position, delay = 0 }) => {
  jest.mocked(check).mockReset().mockResolvedValue(permission);
  jest.mocked(request).mockReset().mockResolvedValue(permission);
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockReset()
    .mockImplementation((onFix, onError) => {
      if (position === 'silent') return;
      setTimeout(() => {
        if (position === 'error') return onError({ code: 2, message: '' });
        return onFix({
          coords: { latitude: position.lat, longitude: position.lon },
        });
      }, delay);
    });
};
