import * as v from 'valibot';

import type { Instant } from '../time.ts';
import type { ItemVerdict, Level } from './verdict.ts';

/** What a person saw of one verdict, and from which update. */
export const glimpseSchema = v.object({
  level: v.picklist(['needed', 'maybe', 'no', 'unknown', 'notForecast']),
  inputs: v.record(v.string(), v.number()),
  at: v.pipe(v.number(), v.minValue(0), v.maxValue(8e15)),
});
export type Glimpse = v.InferOutput<typeof glimpseSchema>;

export const sightingSchema = v.object({
  latest: glimpseSchema,
  /** What was seen before the verdict rose; kept for as long as it stays higher. */
  beforeRise: v.optional(glimpseSchema),
});
export type Sighting = v.InferOutput<typeof sightingSchema>;

const HEIGHT: Record<Level, number> = {
  notForecast: 0,
  unknown: 0,
  no: 0,
  maybe: 1,
  needed: 2,
};

export const glimpseOf = (
  { level, inputs }: ItemVerdict,
  at: Instant
): Glimpse => ({ level, inputs, at });

/** The earlier look, if the verdict stands higher now than it did then. */
export const risenFrom = (
  sighting: Sighting | undefined,
  level: Level
): Glimpse | undefined =>
  [sighting?.latest, sighting?.beforeRise].find(
    (glimpse) => glimpse && HEIGHT[level] > HEIGHT[glimpse.level]
  );

/** An outage is not a look: the verdict's return must not read as a rise. */
export const noteSighting = (
  sighting: Sighting | undefined,
  latest: Glimpse
): Sighting =>
  sighting && latest.level === 'unknown'
    ? sighting
    : { latest, beforeRise: risenFrom(sighting, latest.level) };
