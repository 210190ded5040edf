import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startStandin } from '@weather-prep/standin';

import { startServer } from '../../../server/src/server.ts';
import { readSettings } from '../../../server/src/settings.ts';
import { PATIENT } from '../../../server/test/support/patient.ts';

/** The real server on a temporary SQLite file, reading the stand-in. Pushes its undoing onto `cleanups`. */
export const startBackend = async (
  { scenario, now, sample, settings },
  cleanups
) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'weather-prep-e2e-'));
  cleanups.push(() => rm(dataDir, { recursive: true, force: true }));

  const standin = await startStandin({ scenario, now });
  cleanups.push(standin.close);

  const server = await startServer({
    now,
    timing: PATIENT,
    settings: readSettings({
      LOG_LEVEL: 'silent',
      RATE_LIMIT: '0',
      ...settings,
      PORT: '0',
      DATA_DIR: dataDir,
      DATA_GO_KR_KEY: standin.key,
      PROVIDER_URL: standin.url,
      SAMPLE_WEATHER: sample ? '1' : '0',
    }),
  });
  cleanups.push(server.close);
  return { standin, server };
};
