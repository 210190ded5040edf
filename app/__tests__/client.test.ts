// React Native's own XMLHttpRequest runs here, over a stand-in for the native network.
// No timer ever fires, as on Android while the app is in the background.
const load = (OS: string) => {
  jest.resetModules();
  jest.useFakeTimers();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = OS;
  const NETWORK = 'react-native/Libraries/Network';
  jest.doMock(`${NETWORK}/RCTNetworking`, () =>
    jest.requireActual(`${NETWORK}/RCTNetworking.${OS}`)
  );
  globalThis.XMLHttpRequest = require(`${NETWORK}/XMLHttpRequest`).default;

  const sent = {};
  NativeModules.Networking.sendRequest.mockImplementation((...args) => {
    if (OS === 'android') {
      const [method, url, id, headers, data, , , timeout] = args;
      Object.assign(sent, { method, url, id, data, timeout });
      sent.headers = Object.fromEntries(headers);
    } else {
      const [query, onCreated] = args;
      Object.assign(sent, query, { id: 1 });
      onCreated(sent.id);
    }
  });
  const emit = (name, ...rest) =>
    DeviceEventEmitter.emit(name, [sent.id, ...rest]);
  return { ...require('@network/client'), sent, emit };
};

/** What `promise` has come to without the help of a timer. */
const outcomeOf = async (promise) => {
  let outcome = 'pending';
  promise.then(
    (reply) => (outcome = reply),
    () => (outcome = 'rejected')
  );
  for (let turn = 0; turn < 20; turn++) await null;
  return outcome;
};

describe.each(['android', 'ios'])('a request on %s', (OS) => {
  test('is sent as given, and answered while timers are stopped', async () => {
    const { request, sent, emit } = load(OS);
    const answer = request('/stats/deletion', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    });
    expect(sent).toMatchObject({
      method: 'POST',
      url: 'http://backend.test/stats/deletion',
      headers: { 'content-type': 'application/json' },
      data: { string: '{}' },
    });

    emit('didReceiveNetworkResponse', 429, { etag: '"one"' }, sent.url);
    emit('didReceiveNetworkData', '{"title":"날씨"}');
    emit('didCompleteNetworkResponse', null);
    const reply = await outcomeOf(answer);
    expect(reply).toMatchObject({ ok: false, status: 429 });
    expect(reply.headers.get('ETag')).toBe('"one"');
    expect(await reply.json()).toEqual({ title: '날씨' });
  });

  test.each([
    ['fails', false],
    ['times out on the system’s own clock', true],
  ])('is rejected when it %s', async (_name, isTimeout) => {
    const { request, sent, emit } = load(OS);
    const answer = request('/forecast');
    emit('didCompleteNetworkResponse', 'No answer', isTimeout);
    expect(await outcomeOf(answer)).toBe('rejected');
    expect(sent.timeout).toBe(10_000);
  });
});
