import assert from 'node:assert/strict';
import { test } from 'node:test';

import { issue, korea, standinAt } from './support/ask.ts';

const codeFor = (standin, digits) =>
  standin.code('getUltraSrtNcst', issue(digits));

test('an observation appears ten minutes after its hour', async () => {
  const standin = standinAt('2027-01-01 00:09');
  assert.equal(await codeFor(standin, '202701010000'), '03');
  assert.equal(await codeFor(standin, '202612312300'), '00');
  standin.moveTo('2027-01-01 00:10');
  assert.equal(await codeFor(standin, '202701010000'), '00');
});

test('23 hours back is served and 24 is refused', async () => {
  const standin = standinAt('2027-05-12 09:40');
  assert.equal(await codeFor(standin, '202705111000'), '00');
  assert.equal(await codeFor(standin, '202705110900'), '10');
});

test('a bad base time or cell has no data', async () => {
  const standin = standinAt('2027-05-12 09:40');
  const good = issue('202705120800');
  for (const bad of [
    { base_time: '0830' },
    { base_date: '20270511', base_time: '2400' },
    { base_date: undefined },
    { nx: 150 },
    { ny: undefined },
  ]) {
    assert.equal(
      await standin.code('getUltraSrtNcst', { ...good, ...bad }),
      '03'
    );
  }
});

test('scripted readings differ from the forecast, and null is a marker', async () => {
  const standin = standinAt('2027-05-12 09:40', {
    spells: [
      {
        from: korea('2027-05-12 09:00'),
        observed: { precipMm: 3, tempC: null },
      },
    ],
  });
  const { PTY, RN1, T1H } = await standin.observed('202705120900');
  assert.deepEqual([PTY, RN1, T1H], ['1', '3', '-999']);
  assert.equal((await standin.observed('202705120800')).PTY, '0');
  assert.equal((await standin.slots('202705120800'))['202705120900'].PTY, '0');
});
