// The libraries' own JavaScript runs here, over stand-ins for their native halves.
const loadOn = (OS: 'android' | 'ios', natives = {}) => {
  jest.resetModules();
  const ReactNative = require('react-native');
  ReactNative.Platform.OS = OS;
  Object.assign(ReactNative.NativeModules, natives);
  return ReactNative;
};

const emitter = { addListener: jest.fn(), removeListeners: jest.fn() };

describe.each([
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
])('location on %s', (OS, permission) => {
  const load = (status = 'granted', authorization = 'denied') => {
    const native = {
      ...emitter,
      getCurrentPosition: jest.fn(),
      requestAuthorization: jest.fn(async () => authorization),
    };
    loadOn(OS, { RNFusedLocation: native });
    jest.dontMock('react-native-geolocation-service');
    const permissions = require('react-native-permissions');
    permissions.check.mockResolvedValue(status);
    permissions.request.mockResolvedValue(status);
    return { ...require('@platform/location'), native, permissions };
  };

  test('asks for approximate location in use, and prompts only when allowed to', async () => {
    const { locationAccess, permissions } = load();
    expect(await locationAccess(false)).toBe('granted');
    expect(permissions.check.mock.calls).toEqual([[permission]]);
    expect(permissions.request).not.toHaveBeenCalled();

    await locationAccess(true);
    expect(permissions.request.mock.calls).toEqual([[permission]]);
  });

  test.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'off'],
  ])('reads %s as %s', async (status, access) => {
    expect(await load(status).locationAccess(true)).toBe(access);
  });

  test("tells iOS's master switch from a refusal", async () => {
    const { locationAccess } = load('blocked', 'disabled');
    expect(await locationAccess(false)).toBe(OS === 'ios' ? 'off' : 'denied');
  });

  test('never calls the method that would prompt while the answer is open', async () => {
    const { locationAccess, native } = load('denied');
    await locationAccess(false);
    expect(native.requestAuthorization).not.toHaveBeenCalled();
  });

  test("passes finite limits, avoids Google's client, and survives an error", async () => {
    const { currentFix, native } = load();
    const limits = { timeout: 10_000, maximumAge: 1000 };
    const fixes = Promise.all([currentFix(limits), currentFix(limits)]);
    const [[options, onFix], [, , onError]] =
      native.getCurrentPosition.mock.calls;
    onFix({ coords: { latitude: 37.5, longitude: 127, altitude: 30 } });
    onError({ code: 3, message: 'Location request timed out.' });

    expect(await fixes).toEqual([{ lat: 37.5, lon: 127 }, null]);
    expect(options).toMatchObject({ ...limits, forceLocationManager: true });
    expect(options.accuracy[OS]).toBe(
      { android: 'balanced', ios: 'hundredMeters' }[OS]
    );
  });
});

describe.each(['android', 'ios'])('connectivity on %s', (OS) => {
  test('reports real changes only, and never polls an outside address', async () => {
    const wifi = { type: 'wifi', isConnected: true };
    const { DeviceEventEmitter } = loadOn(OS, {
      RNCNetInfo: {
        ...emitter,
        configure: jest.fn(),
        getCurrentState: async () => wifi,
      },
    });
    jest.dontMock('@react-native-community/netinfo');
    globalThis.fetch = jest.fn();
    const reports = [];
    const stop = require('@platform/connectivity').watchConnectivity(
      (isOnline) => reports.push(isOnline)
    );
    await new Promise(setImmediate);

    for (const state of [
      { ...wifi, details: { strength: 40 } },
      { type: 'none', isConnected: false },
      { type: 'unknown', isConnected: null },
    ]) {
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    }
    stop();

    expect(reports).toEqual([true, false, true]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('language', () => {
  test.each([
    [['ko-KR'], 'ko'],
    [['en-GB', 'ko-KR'], 'en'],
    [['ja-JP', 'ko-KR'], 'ko'],
    [['fi-FI'], 'en'],
  ])('%j gives %s', (tags, language) => {
    const locales = tags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    }));
    loadOn('ios', { RNLocalize: { getLocales: () => locales } });
    jest.dontMock('react-native-localize');
    expect(require('@platform/locale').phoneLanguage()).toBe(language);
  });
});

describe("the backend's address", () => {
  const { WEATHER_PREP_API_URL } = process.env;
  afterAll(() => Object.assign(process.env, { WEATHER_PREP_API_URL }));

  const addressWith = (setting: string) => {
    process.env.WEATHER_PREP_API_URL = setting;
    const scriptURL = 'http://10.0.2.2:8081/index.bundle?platform=android';
    loadOn('android', { SourceCode: { getConstants: () => ({ scriptURL }) } });
    return require('@config/backend').BACKEND_URL;
  };

  test('is the setting', () =>
    expect(addressWith('https://weather.example/v1/')).toBe(
      'https://weather.example/v1'
    ));

  test("is Metro's proxy in development without one", () =>
    expect(addressWith('')).toBe('http://10.0.2.2:8081/api'));
});
