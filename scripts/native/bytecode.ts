import { execFile } from 'node:child_process';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const BYTECODE_BUDGET = 3_300_000;

const run = promisify(execFile);
const HERMESC = resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

/** Makes a release bundle and compiles it with Gradle's flags. Needs no SDK. */
export const releaseBytecodeSize = async (
  platform: 'android' | 'ios'
): Promise<number> => {
  const folder = await mkdtemp(join(tmpdir(), 'weather-prep-bundle-'));
  const bundle = join(folder, 'index.js');
  const bytecode = join(folder, 'index.hbc');
  try {
    await run(
      'npx',
      `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output`
        .split(' ')
        .concat(bundle),
      { cwd: 'app' }
    );
    await run(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecode,
      bundle,
    ]);
    return (await stat(bytecode)).size;
  } finally {
    await rm(folder, { recursive: true });
  }
};
