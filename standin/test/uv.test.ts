import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GANGNAM, standinAt } from './support/ask.ts';

test('UV follows the sun, counts from the issue and ends in empty strings', async () => {
  const [row] = await standinAt('2027-07-20 12:30', 'heat-wave').rows(
    'getUVIdxV5',
    { areaNo: GANGNAM.code, time: '2027072012' }
  );
  assert.deepEqual(
    [row.date, row.h0, row.h9, row.h12, row.h24, row.h57, row.h60],
    ['2027072012', '10', '0', '0', '10', '0', '']
  );
});

test('an empty area lists all areas, and a missing or unknown one none', async () => {
  const standin = standinAt('2027-05-12 06:30');
  const time = '2027051206';
  assert.ok(
    (await standin.rows('getUVIdxV5', { areaNo: '', time })).length > 250
  );
  assert.equal(await standin.code('getUVIdxV5', { time }), '03');
  assert.equal(
    await standin.code('getUVIdxV5', { areaNo: '4211000000', time }),
    '03'
  );
});

test('only the past day’s three-hourly issues exist', async () => {
  const standin = standinAt('2027-05-12 06:05');
  const codeFor = (time) =>
    standin.code('getUVIdxV5', { areaNo: GANGNAM.code, time });
  assert.deepEqual(
    await Promise.all(
      ['2027051206', '2027051204', '2027051203', '2027051106'].map(codeFor)
    ),
    ['03', '03', '00', '99']
  );
});
