import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR } from '@weather-prep/core';

import { startStandin } from '../src/index.ts';
import { issue, korea, standinAt, urlOf } from './support/ask.ts';

const NOW = '2027-05-12 06:50';
const start = async (t, options = {}) => {
  const standin = await startStandin({
    scenario: 'fine',
    now: () => korea(NOW),
    ...options,
  });
  t.after(standin.close);
  return standin;
};

test('the socket carries the same bytes as the in-process function', async (t) => {
  const standin = await start(t, { latencyMs: 1 });
  const params = issue('202705120500');
  const overHttp = await fetch(urlOf(standin, 'getVilageFcst', params));
  const inProcess = await standinAt(NOW).get('getVilageFcst', params);
  assert.match(overHttp.headers.get('content-type'), /^application\/json/);
  assert.equal(await overHttp.text(), await inProcess.text());
});

test('a reset drops the connection and a slow reply still comes', async (t) => {
  const standin = await start(t);
  standin.fail('air', 'reset');
  await assert.rejects(fetch(urlOf(standin, 'getMsrstnList')), TypeError);
  standin.fail('air', { slowMs: 5 });
  const { response } = await (
    await fetch(urlOf(standin, 'getMsrstnList'))
  ).json();
  assert.equal(response.header.resultCode, '00');
});

test('closing drops calls that hang or are slow', async (t) => {
  const standin = await start(t);
  standin.fail('air', 'hang');
  standin.fail('warnings', { slowMs: HOUR });
  const dropped = ['getMsrstnList', 'getPwnCd'].map((operation) =>
    assert.rejects(fetch(urlOf(standin, operation)), TypeError)
  );
  while (standin.calls() < 2) await sleep(5);
  await standin.close();
  await Promise.all(dropped);
});

test('a busy port is an error', async (t) => {
  const { port } = new URL((await start(t)).url);
  await assert.rejects(startStandin({ port: Number(port) }), {
    code: 'EADDRINUSE',
  });
});
