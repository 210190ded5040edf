import assert from 'node:assert/strict';
import { test } from 'node:test';

import { allRegions } from '@weather-prep/core/regions';
import { getDistance } from 'geolib';

import { stationsAmong } from '../src/geography/stations.ts';

const stations = stationsAmong(allRegions());

test('every region has a working urban station within 8 km', () => {
  const urban = stations.filter(({ kind }) => kind === 'urban');
  const isNear = (region, station) =>
    Math.abs(region.lat - station.lat) < 0.1 &&
    getDistance(region, station) < 8000;
  const lonely = allRegions().filter(
    (region) => !urban.some((station) => isNear(region, station))
  );
  assert.deepEqual(lonely, []);
});

test('names and codes are unique, namesakes taking brackets', () => {
  const names = new Set(stations.map(({ name }) => name));
  assert.equal(names.size, stations.length);
  assert.equal(new Set(stations.map(({ code }) => code)).size, stations.length);
  assert.ok(names.has('중구') && names.has('중구(부산)'));
});
