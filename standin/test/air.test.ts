import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GANGNAM, korea, standinAt } from './support/ask.ts';

test('readings appear at a quarter past, and midnight is 24:00', async () => {
  const standin = standinAt('2027-01-01 00:14');
  assert.equal((await standin.air()).dataTime, '2026-12-31 23:00');
  standin.moveTo('2027-01-01 00:15');
  assert.equal((await standin.air()).dataTime, '2026-12-31 24:00');
});

test('PM2.5 needs a version, and its plain grade is the 24-hour one', async () => {
  const standin = standinAt('2027-05-12 07:30', {
    spells: [{ from: korea('2027-05-12 07:00'), weather: { pm25: 40 } }],
  });
  const row = await standin.air();
  assert.deepEqual(
    [row.pm25Value, row.pm25Grade1h, row.pm25Grade],
    ['40', '3', '2']
  );
  assert.ok(
    !('pm25Value' in (await standin.air(GANGNAM.name, { ver: undefined })))
  );
});

test('a scripted fault is a dash with a flag, for that pollutant alone', async () => {
  const row = await standinAt('2027-05-12 07:30', {
    spells: [{ where: [GANGNAM], observed: { pm25: null, pm10: 42 } }],
  }).air();
  assert.deepEqual(
    [row.pm25Value, row.pm25Flag, row.pm10Value],
    ['-', '통신장애', '42']
  );
});

test('the nation always has dashes, flagged numbers, blank rows and late stations', async () => {
  const rows = await standinAt('2027-05-12 07:30').rows(
    'getCtprvnRltmMesureDnsty',
    {
      sidoName: '전국',
      ver: '1.4',
    }
  );
  assert.ok(rows.some((row) => row.pm10Value === '-'));
  assert.ok(rows.some((row) => row.pm10Flag && Number(row.pm10Value) > 0));
  assert.ok(rows.some((row) => row.dataTime === null));
  assert.ok(rows.some((row) => row.dataTime === '2027-05-12 06:00'));
});

test('광주 has rows under a count of zero, and a province is required', async () => {
  const standin = standinAt('2027-05-12 07:30');
  const { body } = (
    await standin.reply('getCtprvnRltmMesureDnsty', { sidoName: '광주' })
  ).response;
  assert.equal(body.totalCount, 0);
  assert.ok(
    body.items.length >= 5 && body.items.every((row) => row.sidoName === '광주')
  );
  assert.equal(await standin.code('getCtprvnRltmMesureDnsty', {}), '11');
});

test('station coordinates swap places from version 1.1', async () => {
  const standin = standinAt('2027-05-12 07:30');
  const [[before], [after]] = await Promise.all(
    [undefined, '1.1'].map((ver) =>
      standin.rows('getMsrstnList', { stationName: GANGNAM.name, ver })
    )
  );
  assert.ok(Math.abs(before.dmX - GANGNAM.lat) < 0.01);
  assert.deepEqual([after.dmY, after.dmX], [before.dmX, before.dmY]);
});

test('the dust forecast gathers the day’s issues, and a default page lacks the newest', async () => {
  const standin = standinAt('2027-01-29 05:09');
  const ask = (params = {}) =>
    standin.rows('getMinuDustFrcstDspth', {
      searchDate: '2027-01-29',
      ...params,
    });
  assert.deepEqual(await ask(), []);
  standin.moveTo('2027-01-29 23:10');
  assert.equal((await ask()).length, 20);
  assert.equal((await ask())[0].dataTime, '2027-01-29 23시 발표');
  assert.equal(
    (await ask({ numOfRows: undefined }))[0].dataTime,
    '2027-01-29 17시 발표'
  );
  standin.moveTo('2027-07-29 23:10');
  assert.equal((await ask({ searchDate: '2027-07-29' })).length, 28);
});

test('dust scripted for the afternoon makes that day bad in all 19 zones', async () => {
  const rows = await standinAt('2027-05-12 06:50', {
    spells: [
      {
        from: korea('2027-05-12 15:00'),
        until: korea('2027-05-13 00:00'),
        weather: { pm25: 50 },
      },
    ],
  }).rows('getMinuDustFrcstDspth', { searchDate: '2027-05-12' });
  const badZones = rows
    .filter((row) => row.informCode === 'PM25')
    .map(
      (row) =>
        row.informGrade.split(',').filter((zone) => zone.endsWith(' : 나쁨'))
          .length
    );
  assert.deepEqual(badZones, [19, 0]);
});
