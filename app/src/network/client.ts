import { BACKEND_URL } from '@config/backend';

const TIMEOUT_MS = 10_000;

interface Options {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

export interface Reply extends Pick<Response, 'ok' | 'status' | 'json'> {
  headers: Pick<Headers, 'get'>;
}

/**
 * Resolves with any status, and rejects when no answer comes within 10 s.
 *
 * Not `fetch`: React Native's settles through a timer, and Android stops timers
 * while the app is in the background, so a wake-up would never get its answer.
 */
export const request = (
  path: string,
  { method = 'GET', headers = {}, body }: Options = {}
): Promise<Reply> =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, BACKEND_URL + path);
    xhr.timeout = TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.onload = (): void =>
      resolve({
        ok: xhr.status >= 200 && xhr.status < 300,
        status: xhr.status,
        headers: { get: (name) => xhr.getResponseHeader(name) },
        json: async () => JSON.parse(xhr.responseText),
      });
    xhr.onerror = xhr.ontimeout = (): void => reject(new Error('No answer'));
    xhr.send(body);
  });
