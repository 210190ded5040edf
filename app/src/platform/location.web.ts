import type { Coordinates, FixLimits, LocationAccess } from './location';

export const currentFix = (limits: FixLimits): Promise<Coordinates | null> =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      limits
    );
  });

/** A browser prompts only when it is asked for a position. */
const prompt = (): Promise<LocationAccess> =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      ({ code, PERMISSION_DENIED }) =>
        resolve(code === PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: 1, maximumAge: Infinity }
    );
  });

export const locationAccess = async (
  mayPrompt: boolean
): Promise<LocationAccess> => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state;
  return mayPrompt ? prompt() : 'denied';
};
