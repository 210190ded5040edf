import {
  HOUR,
  MINUTE,
  bandOf,
  formatKorea,
  koreaHour,
  roundWhole,
  startOfHour,
} from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';

import type { Station } from '../geography/stations.ts';
import type { World } from '../weather/world.ts';
import { networkOf, versionAsked } from './airStations.ts';
import { listingOf } from './feed.ts';
import type { Feed, Row } from './feed.ts';

const READY_AFTER = 15 * MINUTE;
const ROADSIDE_EXTRA = 12;
const FLAGGED_VALUE = 985;
const SIDOS_WITHOUT_COUNT = ['광주', '전남'];

const GASES: Row = Object.fromEntries(
  Object.entries({
    so2: '0.003',
    co: '0.4',
    o3: '0.027',
    no2: '0.021',
  }).flatMap(([gas, value]) => [
    [`${gas}Value`, value],
    [`${gas}Grade`, '1'],
    [`${gas}Flag`, null],
  ])
);

/** Midnight is 24:00 of the day before. */
const dataTimeOf = (hour: Instant): string =>
  koreaHour(hour) === 0
    ? formatKorea(hour - HOUR, 'YYYY-MM-DD [24:00]')
    : formatKorea(hour, 'YYYY-MM-DD HH:mm');

const dustFields = (
  pollutant: 'pm10' | 'pm25',
  world: World,
  station: Station,
  hour: Instant,
  version: number
): Row => {
  const { kind, site } = station;
  const measured = world.reading(hour, site)[pollutant];
  const value =
    measured === null || kind === 'offline'
      ? null
      : measured + (kind === 'roadside' ? ROADSIDE_EXTRA : 0);
  const dayMean = roundWhole(
    [0, 6, 12, 18]
      .map((ago) => world.weather(hour - ago * HOUR, site)[pollutant])
      .reduce((sum, each) => sum + each) / 4
  );
  const gradeOf = (amount: number): string =>
    String(1 + bandOf(pollutant, amount));

  return {
    [`${pollutant}Value`]: String(value ?? '-'),
    [`${pollutant}Flag`]: value === null ? '통신장애' : null,
    // The plain grade is the 24-hour one, and can disagree with the value.
    [`${pollutant}Grade`]: gradeOf(dayMean),
    ...(version >= 1.1 && { [`${pollutant}Value24`]: String(dayMean) }),
    ...(version >= 1.3 && {
      [`${pollutant}Grade1h`]: value === null ? null : gradeOf(value),
    }),
    ...(kind === 'flagged' && {
      [`${pollutant}Value`]: String(FLAGGED_VALUE),
      [`${pollutant}Flag`]: '자료이상',
    }),
  };
};

const blank = (row: Row): Row =>
  Object.fromEntries(Object.keys(row).map((field) => [field, null]));

export const airReadings: Feed = ({ query, publishedBy, world, country }) => {
  const sido = query.get('sidoName');
  if (!sido) {
    return {
      resultCode: '11',
      resultMsg: 'NO_MANDATORY_REQUEST_PARAMETERS_ERROR',
    };
  }
  const version = versionAsked(query);
  const latest = startOfHour(publishedBy - READY_AFTER);
  const stations = country.stations.filter(
    (station) => sido === '전국' || sido === station.sido
  );

  const { page, totalCount } = listingOf(stations, (station) => {
    const hour = latest - (station.kind === 'lagging' ? HOUR : 0);
    const measurements = {
      dataTime: dataTimeOf(hour),
      ...GASES,
      khaiValue: '-',
      khaiGrade: null,
      ...dustFields('pm10', world, station, hour, version),
      ...(version >= 1 && dustFields('pm25', world, station, hour, version)),
    };
    return {
      sidoName: station.sido,
      stationName: station.name,
      ...(version >= 1.2 && { mangName: networkOf(station) }),
      ...(version >= 1.4 && { stationCode: station.code }),
      ...(station.kind === 'blank' ? blank(measurements) : measurements),
    };
  });
  return {
    page,
    totalCount: SIDOS_WITHOUT_COUNT.includes(sido) ? 0 : totalCount,
  };
};
