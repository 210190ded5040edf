import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildPreview } from '../../../scripts/preview.ts';

const builds = new Map<boolean, Promise<string>>();

const build = async (sample: boolean) => {
  const outDir = mkdtempSync(join(tmpdir(), 'weather-prep-preview-'));
  process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));
  await buildPreview(outDir, sample);
  return outDir;
};

/** The folder of this process's own build, made on first use and removed at exit. */
export const builtPreview = (sample: boolean) => {
  const built = builds.get(sample) ?? build(sample);
  builds.set(sample, built);
  return built;
};
