import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { startStandin } from '@weather-prep/standin';

// One folder for all the starts, so that they share tsx's cache in it.
const temp = mkdtempSync(join(tmpdir(), 'start-test-'));
after(() => rmSync(temp, { recursive: true, force: true }));
const leftovers = () =>
  readdirSync(temp).filter((name) => name.startsWith('weather-prep-'));

const start = (t, env) => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/start.ts'],
    {
      cwd: new URL('../..', import.meta.url),
      env: { TMPDIR: temp, PORT: '0', PREVIEW_PORT: '0', ...env },
    }
  );
  t.after(() => child.kill());

  let output = '';
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const printed = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        if (output.includes('Ctrl-C')) resolve(output);
      });
    }
  });
  const address = async () => {
    await Promise.race([printed, ended]);
    return output.match(/Preview +(\S+)/)?.[1] ?? assert.fail(output);
  };
  return { child, ended, address };
};

const forecastAt = async (address) =>
  (await fetch(`${address}api/forecast?regionCode=1168000000`)).json();

const ownStandin = async (t) => {
  const standin = await startStandin();
  t.after(standin.close);
  return standin;
};

test('without a key it serves sample weather, spares the real database and leaves nothing', async (t) => {
  const DATA_DIR = join(temp, 'untouched');
  const { child, ended, address } = start(t, {
    SCENARIO: 'air-down',
    DATA_DIR,
    DATABASE_URL: 'a value that would stop the server',
  });
  const preview = await address();
  assert.match(await (await fetch(preview)).text(), /<div id="root">/);
  const { sample, missing } = await forecastAt(preview);
  assert.deepEqual({ sample, missing }, { sample: true, missing: ['air'] });
  assert.equal(leftovers().length, 1);

  child.kill('SIGTERM');
  assert.equal((await ended).code, 0);
  assert.deepEqual(leftovers(), []);
  assert.equal(existsSync(DATA_DIR), false);
});

test('with a key it reads the given provider and keeps its database', async (t) => {
  const provider = await ownStandin(t);
  const DATA_DIR = join(temp, 'kept');
  const { child, ended, address } = start(t, {
    DATA_GO_KR_KEY: provider.key,
    PROVIDER_URL: provider.url,
    DATA_DIR,
  });
  assert.ok(!(await forecastAt(await address())).sample);
  assert.ok(provider.calls('getVilageFcst') > 0);

  child.kill('SIGINT');
  assert.equal((await ended).code, 0);
  assert.deepEqual(leftovers(), []);
  assert.deepEqual(readdirSync(DATA_DIR), ['weather.sqlite']);
});

for (const setting of ['PORT', 'PREVIEW_PORT']) {
  test(`a busy ${setting} is named`, async (t) => {
    const { port } = new URL((await ownStandin(t)).url);
    const { code, output } = await start(t, { [setting]: port }).ended;
    assert.equal(code, 1);
    assert.match(
      output,
      new RegExp(`^Port ${port} is in use.* set ${setting} `)
    );
    assert.deepEqual(leftovers(), []);
  });
}

test('an unknown scenario lists the known ones', async (t) => {
  const { code, output } = await start(t, { SCENARIO: 'typhoon' }).ended;
  assert.equal(code, 1);
  assert.match(
    output,
    /^There is no scenario "typhoon".*afternoon-rain.*all-down/
  );
  assert.deepEqual(leftovers(), []);
});
