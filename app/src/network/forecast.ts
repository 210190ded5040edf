import { koreaIso, parseBundle, type ForecastBundle } from '@weather-prep/core';

import { request, type Reply } from './client';

export interface TaggedBundle {
  bundle: ForecastBundle;
  etag: string | null;
}

export type ForecastFailure = 'offline' | 'server' | 'unknownRegion';
export type ForecastReply = TaggedBundle | { failure: ForecastFailure };

const NOT_MODIFIED = 304;
const FAILURE_OF_STATUS: Record<number, ForecastFailure> = {
  404: 'unknownRegion',
  511: 'offline', // a captive portal's own status
};

const readReply = async (
  response: Reply,
  known?: TaggedBundle
): Promise<ForecastReply> => {
  if (response.status === NOT_MODIFIED && known) return known;
  if (!response.ok) {
    return { failure: FAILURE_OF_STATUS[response.status] ?? 'server' };
  }
  const bundle = parseBundle(await response.json());
  return bundle
    ? { bundle, etag: response.headers.get('ETag') }
    : { failure: 'server' };
};

/**
 * Asks whether there is anything newer than `known`, and never rejects. The
 * bundle is filed under the code asked for, and dated by this check on the
 * phone's clock.
 */
export const checkForecast = async (
  regionCode: string,
  known?: TaggedBundle
): Promise<ForecastReply> => {
  const reply = await request(`/forecast?regionCode=${regionCode}`, {
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
  })
    .then((response) => readReply(response, known))
    // No answer, or a captive portal's page in place of JSON.
    .catch((): ForecastReply => ({ failure: 'offline' }));
  if ('failure' in reply) return reply;
  const fetchedAt = koreaIso(Date.now());
  return { ...reply, bundle: { ...reply.bundle, regionCode, fetchedAt } };
};

/** For tasks that run without the store. Rejects when there is no bundle to be had. */
export const fetchBundle = async (
  regionCode: string
): Promise<ForecastBundle> => {
  const reply = await checkForecast(regionCode);
  if ('failure' in reply) throw new Error(`No forecast: ${reply.failure}`);
  return reply.bundle;
};
