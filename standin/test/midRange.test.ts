import assert from 'node:assert/strict';
import { test } from 'node:test';

import { korea, standinAt } from './support/ask.ts';

const SEOUL_LAND = '11B00000';
const SEOUL_CITY = '11B10101';

test('the morning issue starts at day 4 and the evening one at day 5', async () => {
  const standin = standinAt('2027-05-12 19:00');
  const [[morning], [evening]] = await Promise.all(
    ['202705120600', '202705121800'].map((tmFc) =>
      standin.rows('getMidTa', { regId: SEOUL_CITY, tmFc })
    )
  );
  assert.ok('taMin4' in morning && !('taMin4' in evening));
  assert.equal(morning.taMax5, evening.taMax5);
});

test('an issue asked for too early is silently the previous one', async () => {
  const standin = standinAt('2027-05-12 06:29');
  const ask = (tmFc) => standin.rows('getMidTa', { regId: SEOUL_CITY, tmFc });
  const [previous] = await ask('202705111800');
  assert.deepEqual(await ask('202705120600'), [previous]);
  standin.moveTo('2027-05-12 06:30');
  assert.equal((await ask('202705120600'))[0].taMax4, previous.taMax5);
});

test('old issues, odd times and retired zones are refused', async () => {
  const standin = standinAt('2027-05-12 07:00');
  const codeFor = (regId, tmFc) => standin.code('getMidTa', { regId, tmFc });
  assert.equal(await codeFor(SEOUL_CITY, '202705110600'), '00');
  assert.equal(await codeFor(SEOUL_CITY, '202705101800'), '99');
  assert.equal(await codeFor(SEOUL_CITY, '202705111200'), '03');
  assert.equal(await codeFor('11H10603', '202705120600'), '03');
});

test('scripted sleet lands in its half of the day', async () => {
  const [row] = await standinAt('2027-05-12 07:00', {
    spells: [
      {
        from: korea('2027-05-17 11:00'),
        until: korea('2027-05-17 12:00'),
        weather: { precipMm: 1, popPct: 80, falling: 'sleet' },
      },
    ],
  }).rows('getMidLandFcst', { regId: SEOUL_LAND, tmFc: '202705120600' });
  assert.deepEqual(
    [row.rnSt5Am, row.wf5Am, row.rnSt5Pm, row.wf5Pm],
    [80, '흐리고 비/눈', 0, '맑음']
  );
});
