import { execFileSync } from 'node:child_process';

import { chromium } from 'playwright-core';

const executablePath = () => {
  const name = process.env.CHROMIUM || 'chromium';
  try {
    return execFileSync('which', [name], { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error(
      `Found no "${name}". Install Chromium, or set CHROMIUM to its path.`,
      { cause }
    );
  }
};

/** No name resolves in this browser, so neither it nor the page reaches past loopback. */
export const launchChromium = () =>
  chromium.launch({
    executablePath: executablePath(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
