// Gradle and Xcode run this before they bundle a release.
import { regionTableKind } from '@weather-prep/core/regions';
import * as v from 'valibot';

import { releaseFaults } from './releaseFaults.ts';

const faults = releaseFaults({
  platform: v.parse(v.picklist(['android', 'ios']), process.argv[2]),
  env: process.env,
  regionTable: regionTableKind(),
});

// Xcode lists a line that starts with "error:" among the build's errors.
for (const fault of faults)
  console.error(`error: ${fault} See docs/phones.md.`);
process.exitCode = faults.length > 0 ? 1 : 0;
