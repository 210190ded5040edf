import { checkForecast } from '@network/forecast';
import { keepOlderForecast } from '@weather-prep/core';

import type { AppThunk } from '../index';
import { selectPlace } from '../location/selectors';
import { isComplete } from './policy';
import { selectCached, selectIsRefreshing } from './selectors';
import { bundleReceived, checkEnded, checkStarted } from './slice';

/** Always asks, unless the active region is being asked for already. */
export const refreshForecast =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const regionCode = selectPlace(getState())?.code;
    if (!regionCode || selectIsRefreshing(getState())) return;

    dispatch(checkStarted({ regionCode, at: Date.now() }));
    const known = selectCached(getState(), regionCode);
    const reply = await checkForecast(regionCode, known);
    if ('failure' in reply) {
      dispatch(checkEnded({ regionCode, ...reply, isComplete: false }));
      return;
    }

    const { bundle, etag } = reply;
    const kept = known ? keepOlderForecast(known.bundle, bundle) : bundle;
    dispatch(bundleReceived(kept, etag));
    dispatch(
      checkEnded({
        regionCode,
        failure: null,
        isComplete: isComplete(kept, Date.now()),
      })
    );
  };
