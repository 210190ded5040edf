import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';

import { parse } from '@bacons/xcode/json';

import { releaseFaults } from '../native/releaseFaults.ts';
import { APP, read } from './support/native.ts';

const READY = {
  WEATHER_PREP_API_URL: 'https://weather.example.org',
  WEATHER_PREP_KEYSTORE: '/keys/upload.jks',
  WEATHER_PREP_KEYSTORE_PASSWORD: 'made-up',
  WEATHER_PREP_KEY_ALIAS: 'upload',
  WEATHER_PREP_KEY_PASSWORD: 'made-up',
};
const faultsOf = (env, rest?) =>
  releaseFaults({
    platform: 'android',
    regionTable: 'full',
    env: { ...READY, ...env },
    ...rest,
  }).join();

test('a release with an HTTPS address, its own key and the full table may ship', () => {
  assert.equal(faultsOf({}), '');
  assert.equal(
    faultsOf({ WEATHER_PREP_KEYSTORE: undefined }, { platform: 'ios' }),
    ''
  );
});

test('it refuses any other address, key or table', () => {
  for (const WEATHER_PREP_API_URL of [
    undefined,
    '',
    'http://weather.example.org',
    'weather.example.org',
    'https://',
  ]) {
    assert.match(faultsOf({ WEATHER_PREP_API_URL }), /https:\/\/ address/);
  }
  assert.match(
    faultsOf({ WEATHER_PREP_KEY_PASSWORD: '' }),
    /Set WEATHER_PREP_KEY_PASSWORD/
  );
  assert.match(
    faultsOf({ WEATHER_PREP_KEY_ALIAS: 'AndroidDebugKey' }),
    /debug key/
  );
  assert.match(
    faultsOf({ WEATHER_PREP_KEYSTORE: '/keys/debug.keystore' }),
    /debug key/
  );
  assert.match(faultsOf({}, { regionTable: 'base' }), /full region table/);
});

const run = ([command, ...args], env) =>
  spawnSync(command, args, {
    cwd: join(APP, '..'),
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      WEATHER_PREP_API_URL: 'http://weather.example.org',
      ...env,
    },
  });

test('the command that Gradle gives fails a release on plain HTTP and with no key', () => {
  const [, words] = read('android/app/build.gradle').match(
    /commandLine\((.+)\)/
  );
  const { status, stderr } = run(JSON.parse(`[${words}]`), {});
  assert.equal(status, 1);
  assert.match(stderr, /https:\/\/ address[^]*signing key/);
});

test('Xcode’s build phase fails a release on plain HTTP, and lets a debug build pass', () => {
  const { objects } = parse(read('ios/WeatherPrep.xcodeproj/project.pbxproj'));
  const { shellScript } = Object.values(objects).find(
    ({ name }) => name === 'Check the release'
  );
  const build = (CONFIGURATION) =>
    // On macOS, sh is bash.
    run(['bash', '-c', shellScript], {
      CONFIGURATION,
      SRCROOT: join(APP, 'ios'),
      PODFILE_DIR: join(APP, 'ios'),
      REACT_NATIVE_PATH: join(APP, '../node_modules/react-native'),
    });
  assert.equal(build('Debug').status, 0);
  const { status, stderr } = build('Release');
  assert.equal(status, 1);
  assert.match(stderr, /^error: WEATHER_PREP_API_URL/m);
});
