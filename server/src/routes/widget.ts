import { gunzipSync, gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';

import {
  type Instant,
  koreaIso,
  type Language,
  LANGUAGES,
  MINUTE,
  regionCodeSchema,
  widgetTimeline,
  widgetTimelineSchema,
} from '@weather-prep/core';
import { placeOf, resolveRegion } from '@weather-prep/core/regions';

import {
  type ForecastService,
  ForecastUnavailableError,
} from '../forecast/contract.ts';
import type { Api } from './api.ts';
import { Problem } from './problem.ts';

const MOST_REPLIES_KEPT = 2000;
/** zlib returns a view of its chunk, which would otherwise pin 16 KB for 2. */
const GZIP_OPTIONS = { chunkSize: 3072 };

export const widgetRoute = (
  api: Api,
  {
    forecast,
    now,
  }: { forecast: Pick<ForecastService, 'bundleFor'>; now: () => Instant }
): void => {
  // Wording two days of frames costs far more than sending them, so a reply serves its whole minute.
  const gzipped = new LRUCache<string, Buffer>({ max: MOST_REPLIES_KEPT });

  const make = async (regionCode: string, lang: Language): Promise<Buffer> => {
    const region = resolveRegion(regionCode);
    if (!region)
      throw new Problem(
        404,
        `No region has the code ${regionCode}.`,
        'regionCode'
      );

    const bundle = await forecast
      .bundleFor(region, 'visitor')
      .catch((error: unknown) => {
        if (error instanceof ForecastUnavailableError) return null;
        throw error;
      });
    // A timeline without the forecast would replace the phone's last good one.
    if (!bundle || bundle.missing?.includes('forecast'))
      throw new Problem(503, 'The forecast could not be read.');

    // Dated by this check, as the app dates its own.
    const at = now();
    const data = {
      place: placeOf(region),
      bundle: { ...bundle, fetchedAt: koreaIso(at) },
    };
    return gzipSync(
      JSON.stringify(widgetTimeline(lang, data, at)),
      GZIP_OPTIONS
    );
  };

  api.get(
    '/widget',
    {
      schema: {
        summary:
          "Finished frames for a region's home-screen widgets, until the end of tomorrow",
        querystring: v.object({
          regionCode: regionCodeSchema,
          lang: v.optional(v.picklist(LANGUAGES, 'must be ko or en'), 'ko'),
        }),
        response: { 200: widgetTimelineSchema },
      },
    },
    async ({ query: { regionCode, lang }, headers }, reply) => {
      const key = `${regionCode} ${lang} ${Math.floor(now() / MINUTE)}`;
      const gzip = gzipped.get(key) ?? (await make(regionCode, lang));
      gzipped.set(key, gzip);

      const encoding = negotiate(headers['accept-encoding'] ?? '', ['gzip']);
      if (encoding) reply.header('content-encoding', encoding);
      return reply
        .headers({ 'cache-control': 'no-cache', vary: 'accept-encoding' })
        .type('application/json; charset=utf-8')
        .send(encoding ? gzip : gunzipSync(gzip));
    }
  );
};
