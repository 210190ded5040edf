import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  activeWarnings,
  hasExpiredSource,
  hoursFrom,
  keepOlderForecast,
  nextExpiry,
  parseBundle,
  summariseHalfDay,
  weekFrom,
} from '../src/index.ts';
import { at, bundleAt, verdictOf, warning } from './support/bundles.ts';

test("Monday's bundle on Thursday starts on Thursday and ends in three blank days", () => {
  const week = weekFrom(bundleAt(at('07:00')), at('07:00', 3));
  assert.equal(week[0].date, '2026-10-15');
  assert.deepEqual(
    week.map(({ maxC }) => maxC),
    [18, 18, 18, 18, null, null, null]
  );
});

test('hours roll on into the later ones, then go blank', () => {
  const hours = hoursFrom(bundleAt(at('07:00')), at('22:40', 2), 3);
  assert.deepEqual(
    hours.map(({ time, tempC }) => [time.slice(8, 16), tempC]),
    [
      ['14T22:00', 18],
      ['14T23:00', 18],
      ['15T00:00', null],
    ]
  );
});

test('a half-day takes the highest chance, and precipitation beats cloud', () => {
  const dry = Array(11).fill({ popPct: 0, sky: 'clear' });
  assert.deepEqual(summariseHalfDay([...dry, { popPct: 70, sky: 'rain' }]), {
    pop: 70,
    sky: 'rain',
  });
  assert.deepEqual(
    summariseHalfDay([...dry, { popPct: 30, sky: 'overcast' }]),
    { pop: 30, sky: 'clear' }
  );
  assert.deepEqual(summariseHalfDay([]), { pop: null, sky: null });
});

test('the next expiry is the last good instant', () => {
  const bundle = bundleAt(at('07:10'));
  assert.equal(nextExpiry(bundle, at('07:10')), at('09:00'));
  assert.deepEqual(
    [
      hasExpiredSource(bundle, at('09:00')),
      hasExpiredSource(bundle, at('09:01')),
    ],
    [false, true]
  );
  assert.equal(nextExpiry(bundle, at('09:01')), null);
});

test('of several areas under one kind of warning, the gravest is kept', () => {
  const warnings = [
    warning('heavyRain'),
    warning('heatWave'),
    warning('heatWave', { level: 'warning' }),
  ];
  const active = activeWarnings(
    bundleAt(at('07:00'), { warnings }),
    at('07:00')
  );
  assert.deepEqual(
    active.map(({ type, level }) => `${type} ${level}`),
    ['heatWave warning', 'heavyRain advisory']
  );
});

test('a reply without the forecast keeps the older hours and days, under their old stamp', () => {
  const cached = bundleAt(at('06:00'), {
    hours: { 15: { popPct: 70 } },
    days: { 2: { maxC: 25 } },
  });
  const blank = { minC: null, maxC: null, popAm: null, popPm: null };
  const fresh = bundleAt(at('09:00'), {
    reach: 33,
    everyHour: {
      tempC: null,
      feelsC: null,
      popPct: null,
      precipMm: null,
      uvIndex: 7,
    },
    current: { pm25: 50 },
    days: { 0: blank, 1: blank, 2: blank, 3: blank, 5: { maxC: 22 } },
    without: ['shortRange'],
    missing: ['forecast'],
  });
  const merged = keepOlderForecast(cached, fresh);
  const [umbrella, mask, sunscreen] = ['umbrella', 'mask', 'sunscreen'].map(
    (item) => verdictOf(item, merged, at('09:00'))
  );
  assert.deepEqual([umbrella.level, umbrella.expired], ['needed', true]);
  assert.deepEqual(
    [mask.level, mask.expired, sunscreen.level],
    ['needed', false, 'needed']
  );
  assert.deepEqual(
    [merged.daily[2].maxC, merged.daily[5].maxC, merged.hourly.length],
    [25, 22, 24]
  );
  assert.equal(
    keepOlderForecast({ ...cached, regionCode: '2611000000' }, fresh),
    fresh
  );
});

test('anything that is not a bundle is refused', () => {
  const bundle = bundleAt(at('07:00'));
  assert.deepEqual(parseBundle(JSON.parse(JSON.stringify(bundle))), bundle);
  for (const input of [
    '<html>Log in</html>',
    null,
    {},
    { ...bundle, fetchedAt: 'soon' },
    { ...bundle, fetchedAt: '2027-02-31T07:00:00+09:00' },
    { ...bundle, hourly: [{}] },
  ]) {
    assert.equal(parseBundle(input), null);
  }
});
