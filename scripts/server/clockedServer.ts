import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Instant } from '@weather-prep/core';

import { bundleServer } from './buildPackage.ts';
import { launchServer, type ServerProcess } from './launch.ts';

// Inside the workspace, so that the bundle finds the server's libraries.
const BUILDS = fileURLToPath(new URL('../../server/dist', import.meta.url));

export interface ClockedServer extends ServerProcess {
  /** Moves its clock to the next of the times that it was launched with. */
  jump(): void;
}

export interface ClockedBuild {
  launch(
    stops: Instant[],
    settings: Parameters<typeof launchServer>[1]
  ): Promise<ClockedServer>;
  remove(): Promise<void>;
}

/** The server as it is packaged, but for its clock, to run in processes of its own. */
export const buildClockedServer = async (): Promise<ClockedBuild> => {
  await mkdir(BUILDS, { recursive: true });
  const folder = await mkdtemp(join(BUILDS, 'clocked-'));
  const file = join(folder, 'server.js');
  await bundleServer(file, 'scripts/server/onSetClock.ts');
  return {
    async launch(stops, settings) {
      const server = await launchServer([process.execPath, file], {
        ...settings,
        CLOCK_STOPS: stops.join(),
      });
      return { ...server, jump: () => process.kill(server.pid, 'SIGUSR2') };
    },
    remove: () => rm(folder, { recursive: true, force: true }),
  };
};
