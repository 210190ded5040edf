import type { Coordinates } from '@platform/location';
import type { Place } from '@weather-prep/core';
import { findRegion, nearestRegion, placeOf } from '@weather-prep/core/regions';

import type { AppThunk } from '../index';
import { locationActions } from './slice';

/** Null outside Korea. */
export const placeNear = (point: Coordinates): Place | null => {
  const region = nearestRegion(point);
  return region && placeOf(region);
};

/** A saved place as today's table has it: if its code is gone, the region nearest its centre. */
export const presentFormOf = (saved: Place): Place => {
  const region = findRegion(saved.code);
  return region ? placeOf(region) : (placeNear(saved) ?? saved);
};

/** A recent choice may date from an older region table. */
export const chooseRegion =
  (place: Place): AppThunk =>
  (dispatch) => {
    dispatch(locationActions.regionChosen(presentFormOf(place)));
  };
