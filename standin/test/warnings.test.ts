import assert from 'node:assert/strict';
import { test } from 'node:test';

import { allRegions } from '@weather-prep/core/regions';

import { korea, standinAt } from './support/ask.ts';

const heavyRain = (time, action, rest = {}) => ({
  at: korea(time),
  action,
  type: 'heavyRain',
  areas: ['L1100100'],
  ...rest,
});
const warnings = [
  heavyRain('2027-06-30 10:00', 'issue', {
    effectiveAt: korea('2027-06-30 11:00'),
  }),
  heavyRain('2027-06-30 12:00', 'extend'),
  heavyRain('2027-07-01 13:00', 'change', { level: 'warning' }),
  heavyRain('2027-07-01 20:00', 'lift', { level: 'warning' }),
];
const BOTH_DAYS = { fromTmFc: '20270630', toTmFc: '20270701' };

test('the log grows with the clock, newest first, renumbered each month', async () => {
  const standin = standinAt('2027-06-30 09:59', { warnings });
  assert.equal(await standin.code('getPwnCd', BOTH_DAYS), '03');
  standin.moveTo('2027-07-01 19:59');
  assert.equal((await standin.rows('getPwnCd', BOTH_DAYS)).length, 3);
  standin.moveTo('2027-07-01 20:00');
  assert.deepEqual(
    (await standin.rows('getPwnCd', BOTH_DAYS)).map((row) => [
      row.command,
      row.warnStress,
      row.tmSeq,
      row.startTime,
      row.endTime,
    ]),
    [
      ['2', 1, 2, 0, 202707012000],
      ['7', 1, 1, 202707011300, 0],
      ['3', 0, 2, 202706301200, 0],
      ['1', 0, 1, 202706301100, 0],
    ]
  );
});

test('dates, area and type filter the log, which reaches back 60 days', async () => {
  const standin = standinAt('2027-07-01 21:00', { warnings });
  const codeFor = (params) =>
    standin.code('getPwnCd', { ...BOTH_DAYS, ...params });
  assert.equal((await standin.rows('getPwnCd', {})).length, 2);
  assert.equal(await codeFor({ areaCode: 'L1100200' }), '03');
  assert.equal(await codeFor({ warningType: 12 }), '03');
  assert.equal(await codeFor({ fromTmFc: '20270502' }), '00');
  assert.equal(await codeFor({ fromTmFc: '20270501' }), '99');
});

test('paging repeats one row and drops another', async () => {
  const rows = await standinAt('2027-07-01 21:00', { warnings }).rows(
    'getPwnCd',
    { ...BOTH_DAYS, numOfRows: 2, pageNo: 2 }
  );
  assert.deepEqual(
    rows.map((row) => row.command),
    ['7', '1']
  );
});

test('a warning without areas reaches every district and neighbourhood', async () => {
  const rows = await standinAt('2027-07-20 07:00', 'heat-wave').rows(
    'getPwnCd',
    {
      fromTmFc: '20270719',
    }
  );
  const warned = new Set(rows.map((row) => row.areaCode));
  const missed = allRegions().filter(
    ({ level, warningAreas }) =>
      level !== 'province' && !warningAreas.some((area) => warned.has(area))
  );
  assert.deepEqual(missed, []);
});
