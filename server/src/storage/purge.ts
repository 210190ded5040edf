import { setImmediate } from 'node:timers/promises';

import type { Instant } from '@weather-prep/core';

import type { Database } from './database.ts';
import { purgeSomeAlerts } from './inbox.ts';
import { purgeSomeEvents } from './stats.ts';

/** Removes alerts and statistics past their lifetime, a little at a time so that requests are served. */
export const purgeInstallData = async (
  db: Database,
  now: Instant,
  signal?: AbortSignal
): Promise<void> => {
  for (const purgeSome of [purgeSomeAlerts, purgeSomeEvents]) {
    while (!signal?.aborted && (await purgeSome(db, now))) await setImmediate();
  }
};
