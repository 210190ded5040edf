import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  airGradeOf,
  feelsBasis,
  feelsLike,
  gradeOf,
  isNight,
  koreaDate,
  parseKorea,
  startOfKoreaDay,
} from '../src/index.ts';

test('wind chill takes m/s, computes in km/h, and includes both limits', () => {
  assert.equal(feelsLike(-5, 5, 50), -11.2);
  assert.equal(feelsLike(10, 1.3, 50), 9.9);
  assert.equal(feelsLike(10, 1.2, 50), 10);
  assert.equal(feelsLike(10, 8, 50), 6.7);
  assert.equal(feelsLike(10.1, 8, 50), 10.1);
});

test('without wind, feels-like is the temperature and says so', () => {
  assert.equal(feelsLike(-5, null, 50), -5);
  assert.equal(feelsBasis(-5, null), 'airWithoutWind');
});

test("from 25°, feels-like is KMA's summer formula, which needs humidity", () => {
  assert.equal(feelsLike(33, 2, 70), 34.3);
  assert.equal(feelsLike(35, 2, 30), 32);
  assert.equal(feelsLike(24.9, 2, 90), 24.9);
  assert.equal(feelsLike(25, 2, null), null);
  assert.equal(feelsLike(null, 2, 70), null);
});

test('grades change at the published edges', () => {
  const grades = (scale, ...values) =>
    values.map((value) => gradeOf(scale, value)).join();
  assert.equal(
    grades('pm10', 30, 31, 80, 81, 150, 151),
    'good,moderate,moderate,bad,bad,veryBad'
  );
  assert.equal(
    grades('pm25', 15, 16, 35, 36, 75, 76),
    'good,moderate,moderate,bad,bad,veryBad'
  );
  assert.equal(
    grades('uv', 0, 2, 3, 6, 8, 11),
    'low,low,moderate,high,veryHigh,extreme'
  );
  assert.equal(grades('wind', 3.9, 4, 9, 14), 'light,breezy,strong,veryStrong');
  assert.equal(
    grades('humidity', 39, 40, 69, 70),
    'dry,comfortable,comfortable,humid'
  );
});

test('the air grade is the worse of the pollutants that were read', () => {
  assert.deepEqual(
    [airGradeOf(20, 40), airGradeOf(160, null), airGradeOf(null, null)],
    [3, 4, null]
  );
});

test('night follows the season', () => {
  const night = (time) => isNight(Date.parse(`${time}+09:00`));
  assert.deepEqual(
    ['2027-07-01T23:30', '2027-07-01T06:00', '2027-07-01T19:00'].map(night),
    [true, false, false]
  );
  assert.deepEqual(
    ['2027-01-06T06:50', '2027-01-06T12:00', '2027-01-06T18:00'].map(night),
    [true, false, true]
  );
});

test("Korea's day turns at 15:00 UTC, and 24:00 is the next midnight", () => {
  const turn = Date.parse('2026-12-31T15:00:00Z');
  assert.deepEqual(
    [koreaDate(turn - 1), koreaDate(turn)],
    ['2026-12-31', '2027-01-01']
  );
  assert.equal(startOfKoreaDay(turn + 5), turn);
  assert.equal(parseKorea('2026-12-31 24:00', 'YYYY-MM-DD HH:mm'), turn);
  assert.equal(parseKorea('2026-02-30 01:00', 'YYYY-MM-DD HH:mm'), null);
});
