// Gradle and Xcode run this before they bundle a release.
import { existsSync } from 'node:fs';

import * as v from 'valibot';

import { releaseFaults } from './releaseFaults.ts';

const FULL_TABLE = new URL(
  '../../core/src/regions/tables/full.json',
  import.meta.url
);

const faults = releaseFaults({
  platform: v.parse(v.picklist(['android', 'ios']), process.argv[2]),
  env: process.env,
  regionTable: existsSync(FULL_TABLE) ? 'full' : 'base',
});

// Xcode lists a line that starts with "error:" among the build's errors.
for (const fault of faults)
  console.error(`error: ${fault} See docs/phones.md.`);
process.exitCode = faults.length > 0 ? 1 : 0;
