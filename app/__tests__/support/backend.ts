// A made-up backend behind `fetch`. The browser flows use the real one.
import { bundleAt } from '../../../core/test/support/bundles.ts';
import { isOnline } from './phone';

export const json = (body: unknown, init?: ResponseInit) =>
  new Response(JSON.stringify(body), init);

/** An answer that never comes; the request ends only when it is aborted. */
export const hang = () => new Promise<Response>(() => {});

/** Replace `forecast` or `other` to change the answers. `requests` lists what was tried. */
export const mockBackend = () => {
  const backend = {
    requests: [],
    forecasts: () =>
      backend.requests.filter(({ path }) => path.startsWith('/forecast')),
    forecast: (regionCode, _request) =>
      json(bundleAt(Date.now(), { regionCode })),
    other: (_request) => new Response(null, { status: 204 }),
  };
  globalThis.fetch = (url, { method = 'GET', headers = {}, body, signal }) =>
    new Promise((resolve, reject) => {
      const { pathname, search, searchParams } = new URL(url);
      const request = { method, path: pathname + search, headers, body };
      backend.requests.push(request);
      if (!isOnline()) throw new TypeError('Network request failed');
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      Promise.resolve(
        pathname === '/forecast'
          ? backend.forecast(searchParams.get('regionCode'), request)
          : backend.other(request)
      ).then(resolve, reject);
    });
  return backend;
};
