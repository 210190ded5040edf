import { execFile } from 'node:child_process';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { build } from 'esbuild';

import core from '../../core/package.json';
import root from '../../package.json';
import server from '../../server/package.json';

export const COMMAND = 'weather-prep-server';

const inRepository = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const dependencies = Object.fromEntries(
  Object.entries({ ...core.dependencies, ...server.dependencies }).filter(
    ([name]) => name !== core.name
  )
);

/** Our own code and the region table as one plain JavaScript file. Libraries stay outside. */
export const bundleServer = async (
  outfile: string,
  entry = 'server/src/main.ts'
): Promise<void> => {
  await build({
    entryPoints: [inRepository(entry)],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
};

/** Writes an npm package of the server into `folder`, and returns its tarball's path. */
export const buildPackage = async (folder: string): Promise<string> => {
  const contents = join(folder, 'server');
  await mkdir(contents, { recursive: true });
  await bundleServer(join(contents, 'server.js'));
  await copyFile(inRepository('LICENSE'), join(contents, 'LICENSE'));
  await copyFile(inRepository('docs/server.md'), join(contents, 'README.md'));
  const manifest = {
    name: COMMAND,
    version: server.version,
    description: 'The forecast and alert server of Weather Preparation',
    license: server.license,
    type: 'module',
    bin: { [COMMAND]: 'server.js' },
    engines: root.engines,
    dependencies,
  };
  await writeFile(
    join(contents, 'package.json'),
    JSON.stringify(manifest, null, 2)
  );
  await promisify(execFile)('npm', ['pack', '--pack-destination', '..'], {
    cwd: contents,
  });
  return join(folder, `${COMMAND}-${server.version}.tgz`);
};
