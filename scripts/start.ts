import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seasonalScenario, startStandin } from '@weather-prep/standin';

import { startServer } from '../server/src/server.ts';
import { readSettings } from '../server/src/settings.ts';
import type { Settings } from '../server/src/settings.ts';
import { buildPreview, servePreview } from './preview.ts';

const DEFAULT_PREVIEW_PORT = '5173';

const { env } = process;
const cleanups: (() => Promise<unknown>)[] = [];
let cleaning: Promise<void> | undefined;

/** Undoes what was started, last first, once. */
const cleanUp = (): Promise<void> =>
  (cleaning ??= (async () => {
    for (const undo of cleanups.reverse()) await undo().catch(console.error);
  })());

const readPreviewPort = (): number => {
  const text = env.PREVIEW_PORT?.trim() || DEFAULT_PREVIEW_PORT;
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new Error('PREVIEW_PORT must be a whole number from 0 to 65535');
  }
  return Number(text);
};

const explainBusyPort =
  (setting: string, port: number) =>
  (error: Error): never => {
    throw /already in use/.test(error.message)
      ? new Error(
          `Port ${port} is in use. Stop what is listening there, or set ${setting} to another port (0 takes any free one).`
        )
      : error;
  };

/** Without a key the weather is the stand-in's, and never touches the real database. */
const chooseWeather = async (
  scratch: string
): Promise<{ settings: Settings; notice: string }> => {
  const given = { ...env, LOG_LEVEL: env.LOG_LEVEL || 'warn' };
  if (env.DATA_GO_KR_KEY?.trim()) {
    const settings = readSettings(given);
    return { settings, notice: `Weather from ${settings.providerUrl}.` };
  }

  const scenario = env.SCENARIO?.trim() || seasonalScenario(Date.now());
  const standin = await startStandin({ scenario });
  cleanups.push(standin.close);
  return {
    settings: readSettings({
      ...given,
      DATA_GO_KR_KEY: standin.key,
      PROVIDER_URL: standin.url,
      DATA_DIR: join(scratch, 'data'),
      DATABASE_URL: undefined,
      SAMPLE_WEATHER: '1',
    }),
    notice: `Sample weather (SCENARIO=${scenario}). Set DATA_GO_KR_KEY for real weather.`,
  };
};

const run = async (stopRequested: Promise<unknown>): Promise<void> => {
  const previewPort = readPreviewPort();
  const scratch = await mkdtemp(join(tmpdir(), 'weather-prep-'));
  cleanups.push(() => rm(scratch, { recursive: true, force: true }));
  const { settings, notice } = await chooseWeather(scratch);

  const outDir = join(scratch, 'preview');
  const built = buildPreview(outDir, settings.sampleWeather);
  // A build that outlived a failed start would write the folder again.
  const buildEnded = Promise.allSettled([built]);
  cleanups.push(() => buildEnded);

  const server = await startServer({ settings, now: Date.now }).catch(
    explainBusyPort('PORT', settings.port)
  );
  cleanups.push(server.close);

  await built;
  const preview = await servePreview({
    outDir,
    serverUrl: server.url,
    host: settings.host,
    port: previewPort,
    onClose: cleanUp,
  }).catch(explainBusyPort('PREVIEW_PORT', previewPort));

  console.log(
    [
      '',
      `  Preview  ${preview.url}`,
      `  Server   ${server.url}`,
      '',
      `  ${notice}`,
      '  Ctrl-C stops it.',
    ].join('\n')
  );
  await stopRequested;
  await preview.close();
};

let isStopping = false;
const stopRequested = new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isStopping = true;
      // Left unset, Vite reports a requested stop as a failure.
      process.exitCode ??= 0;
      resolve();
    });
  }
});

try {
  await run(stopRequested);
} catch (error) {
  // Ctrl-C also reaches a build in progress, which is no failure.
  if (!isStopping) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
} finally {
  await cleanUp();
}
