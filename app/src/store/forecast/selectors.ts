import type { TaggedBundle } from '@network/forecast';
import type { ForecastBundle } from '@weather-prep/core';

import type { RootState } from '../index';
import { selectPlace } from '../location/selectors';
import type { Check } from './slice';

export const selectCached = (
  state: RootState,
  regionCode = selectPlace(state)?.code
): TaggedBundle | undefined =>
  state.forecast.cache.find(({ bundle }) => bundle.regionCode === regionCode);

export const selectCheck = (state: RootState): Check | undefined =>
  state.forecast.checks[selectPlace(state)?.code ?? ''];

/** The active region's forecast, and never another's. */
export const selectBundle = (state: RootState): ForecastBundle | null =>
  selectCached(state)?.bundle ?? null;

export const selectIsRefreshing = (state: RootState): boolean =>
  selectCheck(state)?.isRunning ?? false;

/** Stays while a retry runs, so that a banner does not flicker. */
export const selectForecastFailure = (
  state: RootState
): 'offline' | 'server' | null => {
  if (!state.forecast.isOnline) return 'offline';
  const failure = selectCheck(state)?.failure ?? null;
  return failure === 'unknownRegion' ? 'server' : failure;
};
