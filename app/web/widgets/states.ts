// Made-up weather that puts the widgets in each of their states.
import {
  DAY,
  HOUR,
  koreaDate,
  koreaIso,
  MINUTE,
  SOURCES,
} from '@weather-prep/core';
import type {
  CurrentObs,
  ForecastBundle,
  HourlyPoint,
  Instant,
  WidgetData,
} from '@weather-prep/core';

const OBSERVED_AT = Date.parse('2026-10-12T09:00:00+09:00');
const FETCHED_AT = OBSERVED_AT + 40 * MINUTE;

const GANGNAM = {
  code: '1168000000',
  name: { ko: '강남구', en: 'Gangnam-gu' },
};
const LONG_NAME = {
  code: '1111061500',
  name: { ko: '종로1.2.3.4가동', en: 'Jongno 1.2.3.4-ga-dong' },
};

type Weather = Omit<HourlyPoint, 'time'> &
  Pick<CurrentObs, 'sky' | 'pm10' | 'pm25'>;

const MILD: Weather = {
  tempC: 18,
  feelsC: 18,
  popPct: 0,
  precipMm: 0,
  windMs: 2,
  uvIndex: 1,
  airGrade: 1,
  sky: 'clear',
  pm10: 20,
  pm25: 10,
};
const WET: Partial<Weather> = { tempC: 9, feelsC: 6, popPct: 70, sky: 'rain' };
const DUSTY: Partial<Weather> = { pm25: 50, airGrade: 3 };
const NO_AIR: Partial<Weather> = { pm10: null, pm25: null, airGrade: null };

/** The same weather for three days. */
const bundleOf = (changes: Partial<Weather>): ForecastBundle => {
  const { pm10, pm25, ...hour } = { ...MILD, ...changes };
  const { tempC, feelsC, sky, windMs, uvIndex, popPct } = hour;
  const hours = Array.from({ length: 72 }, (_, ahead) => ({
    ...hour,
    time: koreaIso(OBSERVED_AT + ahead * HOUR),
  }));
  const observedAt = koreaIso(OBSERVED_AT);
  return {
    regionCode: GANGNAM.code,
    current: {
      tempC,
      feelsC,
      sky,
      windMs,
      uvIndex,
      pm10,
      pm25,
      observedAt,
      humidity: 50,
      windDirDeg: 270,
      yesterdayTempC: null,
    },
    hourly: hours.slice(0, 24),
    laterHours: hours.slice(24),
    daily: Array.from({ length: 7 }, (_, ahead) => ({
      date: koreaDate(OBSERVED_AT + ahead * DAY),
      minC: tempC,
      maxC: tempC,
      popAm: popPct,
      popPm: popPct,
      skyAm: sky,
      skyPm: sky,
      airGrade: hour.airGrade,
    })),
    sources: SOURCES.map((source) => ({
      source,
      issuedAt: observedAt,
      validUntil: koreaIso(OBSERVED_AT + 2 * HOUR),
    })),
    warnings: [],
    fetchedAt: koreaIso(FETCHED_AT),
  };
};

export interface WidgetState {
  data: WidgetData;
  now: Instant;
}

const state = (
  weather: Partial<Weather>,
  age = 0,
  place = GANGNAM
): WidgetState => ({
  data: { place, bundle: { ...bundleOf(weather), regionCode: place.code } },
  now: FETCHED_AT + age,
});

export const WIDGET_STATES = {
  'three needed': state({ ...WET, ...DUSTY }),
  'five needed': state({
    ...DUSTY,
    tempC: 33,
    feelsC: 35,
    popPct: 60,
    uvIndex: 9,
    sky: 'partly',
  }),
  'nothing needed': state({}),
  'dust missing': state({ ...WET, ...NO_AIR }),
  "can't tell": state({
    ...NO_AIR,
    tempC: null,
    feelsC: null,
    popPct: null,
    precipMm: null,
    uvIndex: null,
    sky: null,
  }),
  'long name, below zero': state(
    { tempC: -12, feelsC: -19, popPct: 100, sky: 'snow' },
    0,
    LONG_NAME
  ),
  expired: state(WET, 21 * HOUR),
  'three days closed': state(WET, 3 * DAY),
  'no forecast yet': {
    data: { place: GANGNAM, bundle: null },
    now: FETCHED_AT,
  },
  'no region': { data: { place: null, bundle: null }, now: FETCHED_AT },
} satisfies Record<string, WidgetState>;
