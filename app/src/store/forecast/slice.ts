import type { ForecastFailure, TaggedBundle } from '@network/forecast';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { bundleSchema } from '@weather-prep/core';
import type { ForecastBundle, Instant } from '@weather-prep/core';
import * as v from 'valibot';

import { connectivityChanged } from '../lifecycle';
import { intactEntries, persisted } from '../persisted';

export const MOST_CACHED_REGIONS = 6;

/** How asking for one region's forecast has gone since launch. */
export interface Check {
  isRunning: boolean;
  startedAt: Instant;
  failure: ForecastFailure | null;
  /** Checks in a row that did not bring complete, valid data. */
  misses: number;
}

interface ForecastState {
  /** One entry a region, the most recently checked first. */
  cache: TaggedBundle[];
  checks: Record<string, Check>;
  isOnline: boolean;
}

const initialState: ForecastState = { cache: [], checks: {}, isOnline: true };

const slice = createSlice({
  name: 'forecast',
  initialState,
  reducers: {
    checkStarted: (
      { checks },
      { payload }: PayloadAction<{ regionCode: string; at: Instant }>
    ) => {
      checks[payload.regionCode] = {
        failure: null,
        misses: 0,
        ...checks[payload.regionCode],
        isRunning: true,
        startedAt: payload.at,
      };
    },
    checkEnded: (
      { checks },
      {
        payload,
      }: PayloadAction<{
        regionCode: string;
        failure: ForecastFailure | null;
        isComplete: boolean;
      }>
    ) => {
      const check = checks[payload.regionCode];
      if (!check) return;
      check.isRunning = false;
      check.failure = payload.failure;
      check.misses = payload.isComplete ? 0 : check.misses + 1;
    },
    bundleReceived: {
      prepare: (bundle: ForecastBundle, etag: string | null) => ({
        payload: bundle,
        meta: { etag },
      }),
      reducer: (
        state,
        {
          payload: bundle,
          meta: { etag },
        }: PayloadAction<ForecastBundle, string, { etag: string | null }>
      ) => {
        const others = state.cache.filter(
          (entry) => entry.bundle.regionCode !== bundle.regionCode
        );
        state.cache = [{ bundle, etag }, ...others].slice(
          0,
          MOST_CACHED_REGIONS
        );
        // An answer outweighs the system's word, which a VPN can confuse.
        state.isOnline = true;
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectivityChanged, (state, { payload }) => {
      state.isOnline = payload;
    }),
});

const entrySchema = v.object({
  bundle: bundleSchema,
  etag: v.nullable(v.string()),
});

export const persistedForecast = persisted(
  slice,
  v.object({ cache: intactEntries(entrySchema, MOST_CACHED_REGIONS) })
);

export const { checkStarted, checkEnded, bundleReceived } = slice.actions;
