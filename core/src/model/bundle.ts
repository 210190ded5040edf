import * as v from 'valibot';

import { dateSchema, regionCodeSchema, timestampSchema } from './fields.ts';

/** What nature allows. Anything outside is a provider's "no value" marker. */
export const PHYSICAL_RANGE = {
  tempC: [-45, 50],
  feelsC: [-90, 100],
  percent: [0, 100],
  precipMm: [0, 300],
  windMs: [0, 90],
  windDirDeg: [0, 360],
  uvIndex: [0, 20],
  pm10: [0, 5000],
  pm25: [0, 2000],
} as const;
export type Quantity = keyof typeof PHYSICAL_RANGE;

export const isPhysical = (quantity: Quantity, value: number): boolean =>
  value >= PHYSICAL_RANGE[quantity][0] && value <= PHYSICAL_RANGE[quantity][1];

/** An impossible figure reads as missing, so that it costs one tile and not the bundle. */
const measured = (quantity: Quantity): v.GenericSchema<number | null> =>
  v.nullable(
    v.pipe(
      v.number(),
      v.transform((value) => (isPhysical(quantity, value) ? value : null))
    )
  );

export const SKIES = [
  'clear',
  'partly',
  'cloudy',
  'overcast',
  'rain',
  'snow',
  'sleet',
] as const;
export type Sky = (typeof SKIES)[number];
export type Precipitation = Extract<Sky, 'rain' | 'snow' | 'sleet'>;

export const isPrecipitation = (
  sky: Sky | null | undefined
): sky is Precipitation => sky === 'rain' || sky === 'snow' || sky === 'sleet';

export const SOURCES = ['forecast', 'lifeIndex', 'air'] as const;
export type Source = (typeof SOURCES)[number];

/** Each product that carries its own stamp, and the source that it is filed under. */
export const PRODUCT_SOURCE = {
  observation: 'forecast',
  shortRange: 'forecast',
  midRange: 'forecast',
  warnings: 'forecast',
  uv: 'lifeIndex',
  airReading: 'air',
  airForecast: 'air',
} as const satisfies Record<string, Source>;
export type Product = keyof typeof PRODUCT_SOURCE;
export const PRODUCTS = Object.keys(PRODUCT_SOURCE) as Product[];

export const WARNING_TYPES = [
  'heavyRain',
  'heavySnow',
  'heatWave',
  'coldWave',
  'typhoon',
] as const;
export type WarningType = (typeof WARNING_TYPES)[number];

const sky = v.nullable(v.picklist(SKIES));
const airGrade = v.nullable(v.picklist([1, 2, 3, 4]));

const stationSchema = v.object({ name: v.string(), distanceKm: v.number() });

const currentSchema = v.object({
  tempC: measured('tempC'),
  feelsC: measured('feelsC'),
  sky,
  humidity: measured('percent'),
  windMs: measured('windMs'),
  windDirDeg: measured('windDirDeg'),
  uvIndex: measured('uvIndex'),
  pm10: measured('pm10'),
  pm25: measured('pm25'),
  /** Null without an observation; `sky` is then the current hour's forecast. */
  observedAt: v.nullable(timestampSchema),
  yesterdayTempC: measured('tempC'),
  /** True when yesterday's forecast stands in for an observation that we lack. */
  yesterdayIsForecast: v.optional(v.boolean()),
  pm10Station: v.optional(stationSchema),
  pm25Station: v.optional(stationSchema),
});

const hourlySchema = v.object({
  time: timestampSchema,
  tempC: measured('tempC'),
  feelsC: measured('feelsC'),
  popPct: measured('percent'),
  precipMm: measured('precipMm'),
  windMs: measured('windMs'),
  uvIndex: measured('uvIndex'),
  /** The reading's grade for the first hour; the day's forecast grade after it. */
  airGrade,
  sky: v.optional(sky),
});

const dailySchema = v.object({
  date: dateSchema,
  minC: measured('tempC'),
  maxC: measured('tempC'),
  popAm: measured('percent'),
  popPm: measured('percent'),
  skyAm: sky,
  skyPm: sky,
  /** The day's dust forecast: the worse of the two pollutants. */
  airGrade: v.optional(airGrade),
  product: v.optional(v.picklist(['shortRange', 'midRange'])),
});

const stampSchema = v.object({
  source: v.picklist(SOURCES),
  product: v.optional(v.picklist(PRODUCTS)),
  issuedAt: timestampSchema,
  validUntil: timestampSchema,
});

const warningSchema = v.object({
  id: v.string(),
  type: v.picklist(WARNING_TYPES),
  level: v.picklist(['advisory', 'warning']),
  /** KMA's third level (중대경보), which counts as `warning`. */
  severe: v.optional(v.boolean()),
  areaCode: v.string(),
  issuedAt: timestampSchema,
  /** A warning can be announced many hours before it is in force. */
  startsAt: v.optional(timestampSchema),
  endsAt: v.nullable(timestampSchema),
});

const MOST_POINTS = 2000;

export const bundleSchema = v.object({
  regionCode: regionCodeSchema,
  current: currentSchema,
  hourly: v.pipe(v.array(hourlySchema), v.maxLength(MOST_POINTS)),
  laterHours: v.optional(
    v.pipe(v.array(hourlySchema), v.maxLength(MOST_POINTS))
  ),
  daily: v.pipe(v.array(dailySchema), v.maxLength(MOST_POINTS)),
  sources: v.array(stampSchema),
  missing: v.optional(v.array(v.picklist([...SOURCES, 'warnings']))),
  /** Null or absent: couldn't check. Empty: there are none. */
  warnings: v.optional(v.nullable(v.array(warningSchema))),
  /** True when the figures came from the stand-in providers. */
  sample: v.optional(v.boolean()),
  fetchedAt: timestampSchema,
});

export type AirGrade = 1 | 2 | 3 | 4;
export type AirStation = v.InferOutput<typeof stationSchema>;
export type CurrentObs = v.InferOutput<typeof currentSchema>;
export type HourlyPoint = v.InferOutput<typeof hourlySchema>;
export type DailyPoint = v.InferOutput<typeof dailySchema>;
export type SourceStamp = v.InferOutput<typeof stampSchema>;
export type Warning = v.InferOutput<typeof warningSchema>;
export type ForecastBundle = v.InferOutput<typeof bundleSchema>;
export type MissingSource = NonNullable<ForecastBundle['missing']>[number];

/** Null for anything that is not a bundle, such as a captive portal's page. */
export const parseBundle = (input: unknown): ForecastBundle | null => {
  const result = v.safeParse(bundleSchema, input);
  return result.success ? result.output : null;
};
