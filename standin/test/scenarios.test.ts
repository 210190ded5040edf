import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, formatKorea, roundWhole } from '@weather-prep/core';
import { allRegions } from '@weather-prep/core/regions';
import fc from 'fast-check';

import {
  SCENARIO_NAMES,
  createStandin,
  seasonalScenario,
} from '../src/index.ts';
import { stage } from '../src/scenarios.ts';
import { WEEKS } from '../src/weather/weeks.ts';
import { GANGNAM, issue, korea, standinAt } from './support/ask.ts';

const hoursAt70 = (slots, date) =>
  Object.entries(slots)
    .filter(([time, slot]) => time.startsWith(date) && slot.POP === '70')
    .map(([time]) => time.slice(8, 10));

test('afternoon-rain at 06:50 is 15° after 18°, with 70% from 15:00 to 18:00', async () => {
  const standin = standinAt('2027-05-12 06:50', 'afternoon-rain');
  assert.equal((await standin.observed('202705120600')).T1H, '15');
  assert.equal((await standin.slots('202705110200'))['202705110600'].TMP, '18');
  assert.deepEqual(hoursAt70(await standin.slots('202705120500'), '20270512'), [
    '15',
    '16',
    '17',
  ]);
});

test('afternoon-rain started later still has rain to come that day', async () => {
  for (const [time, first] of [
    ['15:00', '16'],
    ['19:40', '20'],
    ['23:30', '23'],
  ]) {
    const standin = standinAt(`2027-05-12 ${time}`, 'afternoon-rain');
    assert.equal(
      hoursAt70(await standin.slots('202705121100'), '20270512')[0],
      first
    );
  }
});

test('heat, cold and dust are what their names say', async () => {
  const at = (name) => standinAt('2027-05-12 06:50', name);
  const afternoon = async (name) =>
    (await at(name).slots('202705120500'))['202705121500'];
  const warned = async (name) =>
    (await at(name).rows('getPwnCd', { fromTmFc: '20270511' }))[0].warnVar;

  assert.equal((await afternoon('heat-wave')).TMX, '35.0');
  assert.equal(await warned('heat-wave'), 12);
  const { TMP, PTY, SNO } = await afternoon('cold-snap');
  assert.deepEqual([TMP, PTY, SNO], ['-4', '3', '1.2cm']);
  assert.equal(await warned('cold-snap'), 3);
  assert.ok((await at('yellow-dust').air()).pm10Value > 150);
});

test('air-down takes AirKorea away and leaves KMA', async () => {
  const standin = standinAt('2027-05-12 06:50', 'air-down');
  assert.equal((await standin.get('getMsrstnList')).status, 500);
  assert.equal(
    await standin.code('getUltraSrtNcst', issue('202705120600')),
    '00'
  );
});

test('the default follows Korea’s calendar', () => {
  assert.deepEqual(
    [
      '02-28 23:59',
      '03-01 00:00',
      '05-12 12:00',
      '06-20 12:00',
      '08-01 12:00',
    ].map((time) => seasonalScenario(korea(`2027-${time}`))),
    ['cold-snap', 'yellow-dust', 'fine', 'afternoon-rain', 'heat-wave']
  );
});

test('an unknown name is refused with every name', () => {
  assert.throws(
    () => createStandin({ scenario: 'constructor' }),
    ({ message }) => SCENARIO_NAMES.every((name) => message.includes(name))
  );
});

const NOW = korea('2026-12-31 06:50');
const anyWeek = fc.constantFrom(...Object.keys(WEEKS));
const anyRegion = fc
  .nat(allRegions().length - 1)
  .map((index) => allRegions()[index]);

test('any hour anywhere is believable', () => {
  fc.assert(
    fc.property(
      anyWeek,
      anyRegion,
      fc.integer({ min: -72, max: 720 }),
      (name, region, hours) => {
        const { world } = stage(name, NOW);
        const at = korea('2026-12-31 00:00') + hours * HOUR;
        const weather = world.weather(at, region);
        assert.ok(
          Math.abs(weather.tempC - world.weather(at + HOUR, region).tempC) < 3
        );
        assert.ok(weather.humidity > 20 && weather.humidity <= 100);
        assert.ok(weather.pm25 > 0 && weather.pm25 < weather.pm10);
        assert.equal(weather.falling !== null, weather.popPct >= 60);
        const hour = Number(formatKorea(at, 'H'));
        if (hour < 6 || hour > 19) assert.equal(weather.uvIndex, 0);
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});

test('the observation and every issue that covers its hour agree', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyWeek,
      anyRegion,
      fc.integer({ min: 0, max: 15 }),
      async (name, region, issuesBack) => {
        const standin = standinAt('2027-01-01 16:20', name);
        const base = korea('2027-01-01 14:00') - issuesBack * 3 * HOUR;
        const slots = await standin.slots(
          formatKorea(base, 'YYYYMMDDHHmm'),
          region
        );
        const { T1H, PTY } = await standin.observed('202701011600', region);
        const slot = slots['202701011600'];
        assert.deepEqual(
          [slot.TMP, slot.PTY],
          [String(roundWhole(Number(T1H))), PTY]
        );
      }
    ),
    { seed: 1, numRuns: 15 }
  );
});

test('the short and mid ranges agree on the day that they share', async () => {
  const standin = standinAt('2027-05-12 17:30', 'afternoon-rain');
  const slots = await standin.slots('202705121700');
  const tmFc = '202705120600';
  const [temperature] = await standin.rows('getMidTa', {
    regId: GANGNAM.midTempZone,
    tmFc,
  });
  const [land] = await standin.rows('getMidLandFcst', {
    regId: GANGNAM.midLandZone,
    tmFc,
  });
  const { TMN, POP } = slots['202705160600'];
  assert.deepEqual([TMN, slots['202705161500'].TMX, POP].map(Number), [
    temperature.taMin4,
    temperature.taMax4,
    land.rnSt4Am,
  ]);
});
