import type { BrowserContext } from 'playwright-core';

export interface ApiRequest {
  method: string;
  /** With its query and without `/api`. */
  path: string;
  /** The parsed JSON, or null. */
  body: unknown;
  /** It was tried while offline and never reached the server. */
  blocked: boolean;
}

// A cookie, because a new page can read it before the app's first line runs.
const OFFLINE_COOKIE = 'offline';
const FOLLOW_COOKIE = `Object.defineProperty(Navigator.prototype, 'onLine', {
  get: () => !document.cookie.includes('${OFFLINE_COOKIE}=true'),
});`;

/** Records the page's API calls and can cut them, while the page itself still loads. */
export const watchNetwork = async (context: BrowserContext, url: string) => {
  const requests: ApiRequest[] = [];
  const errors: string[] = [];
  const api = `${url}api`;
  let isOffline = false;

  await context.addInitScript(FOLLOW_COOKIE);
  await context.route(`${api}/**`, (route) => {
    const request = route.request();
    requests.push({
      method: request.method(),
      path: request.url().slice(api.length),
      body: request.postDataJSON(),
      blocked: isOffline,
    });
    return isOffline ? route.abort('internetdisconnected') : route.continue();
  });

  context.on('weberror', (event) => errors.push(String(event.error().stack)));
  context.on('console', (message) => {
    // Chromium logs each failed API call itself, and flows cause those on purpose.
    if (message.type() === 'error' && !message.location().url.startsWith(api)) {
      errors.push(message.text());
    }
  });

  const setOffline = async (offline: boolean) => {
    isOffline = offline;
    await context.addCookies([
      { name: OFFLINE_COOKIE, value: String(offline), url },
    ]);
    for (const page of context.pages()) {
      await page.waitForFunction(`navigator.onLine === ${!offline}`);
      await page.evaluate(`
        dispatchEvent(new Event('${offline ? 'offline' : 'online'}'));
        navigator.connection?.dispatchEvent(new Event('change'));
      `);
    }
  };

  return { requests, errors, setOffline };
};
