import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { type Instant, MINUTE, type Region } from '@weather-prep/core';

import type { ForecastService } from './contract.ts';

/** A bundle as it goes on the wire. */
export interface EncodedBundle {
  /** Quoted, and without the weak marker. */
  tag: string;
  json: Buffer;
  gzip: Buffer;
}

export interface Replies {
  /** The bytes made earlier in this minute, if any. */
  ready(regionCode: string): EncodedBundle | undefined;
  /** `regionCode` is the one asked for, which the bundle repeats even when its district answers. */
  make(regionCode: string, region: Region): Promise<EncodedBundle>;
}

const MOST_BYTES_KEPT = 48 * 1024 * 1024;
/** zlib returns a view of its chunk, which would otherwise pin 16 KB for 2. */
const GZIP_OPTIONS = { chunkSize: 3072 };

/** Issues come out, hours turn and stamps run out only on whole minutes, so a reply holds for its minute. */
export const createReplies = (
  forecast: ForecastService,
  now: () => Instant
): Replies => {
  const kept = new LRUCache<string, EncodedBundle & { minute: number }>({
    maxSize: MOST_BYTES_KEPT,
    sizeCalculation: ({ json, gzip }) => json.length + gzip.length,
  });
  const thisMinute = (): number => Math.floor(now() / MINUTE);

  const encode = (text: string, previous?: EncodedBundle): EncodedBundle => {
    const tag = `"${createHash('sha1').update(text).digest('base64url')}"`;
    if (previous?.tag === tag) return previous;
    const json = Buffer.from(text);
    return { tag, json, gzip: gzipSync(json, GZIP_OPTIONS) };
  };

  return {
    ready(regionCode) {
      const reply = kept.get(regionCode);
      return reply?.minute === thisMinute() ? reply : undefined;
    },

    async make(regionCode, region) {
      const minute = thisMinute();
      const { bundle, settled } = await forecast.answerFor(region);
      const reply = encode(
        JSON.stringify({ ...bundle, regionCode }),
        kept.get(regionCode)
      );
      kept.set(regionCode, { ...reply, minute: settled ? minute : NaN });
      return reply;
    },
  };
};
