import type { IncomingHttpHeaders } from 'node:http';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';

import {
  bundleSchema,
  type Instant,
  regionCodeSchema,
} from '@weather-prep/core';
import { resolveRegion } from '@weather-prep/core/regions';

import {
  type ForecastService,
  ForecastUnavailableError,
} from '../forecast/contract.ts';
import {
  createReplies,
  type EncodedBundle,
  type WireReply,
} from '../forecast/replies.ts';
import type { Api } from './api.ts';
import { Problem } from './problem.ts';

const ENCODINGS = ['gzip'];

const formFor = (
  asked: IncomingHttpHeaders,
  bundle: EncodedBundle
): WireReply => {
  if (asked['if-none-match']?.includes(bundle.tag)) return bundle.unchanged;
  return negotiate(asked['accept-encoding'] ?? '', ENCODINGS)
    ? bundle.gzip
    : bundle.plain();
};

/** Headers and body are ready-made, so Fastify has nothing to add. */
const send = (reply: FastifyReply, bundle: EncodedBundle): void => {
  const { status, headers, body } = formFor(reply.request.raw.headers, bundle);
  reply.hijack().raw.writeHead(status, headers).end(body, 'latin1');
};

export const forecastRoutes = (
  api: Api,
  { forecast, now }: { forecast: ForecastService; now: () => Instant }
): void => {
  const replies = createReplies(forecast, now);

  const make = async (regionCode: string): Promise<EncodedBundle> => {
    const region = resolveRegion(regionCode);
    if (!region)
      throw new Problem(
        404,
        `No region has the code ${regionCode}.`,
        'regionCode'
      );
    try {
      return await replies.make(regionCode, region);
    } catch (error) {
      throw error instanceof ForecastUnavailableError
        ? new Problem(503, error.message)
        : error;
    }
  };

  api.get(
    '/forecast',
    {
      schema: {
        summary:
          "A region's weather, air and warnings; 304 when If-None-Match still holds",
        querystring: v.object({ regionCode: regionCodeSchema }),
        response: { 200: bundleSchema },
      },
    },
    // Not async: a warm request is answered without a turn of the promise queue.
    ({ query: { regionCode } }, reply) => {
      const ready = replies.ready(regionCode);
      if (ready) send(reply, ready);
      else {
        make(regionCode).then(
          (made) => send(reply, made),
          (error: unknown) => reply.send(error)
        );
      }
    }
  );
};
