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

/** A saved place whose code the table has lost gives way to the region nearest its centre. */
export const renewPlace =
  (saved: Place): AppThunk<Place> =>
  (dispatch) => {
    const successor = findRegion(saved.code) ? null : placeNear(saved);
    if (!successor) return saved;
    dispatch(locationActions.codeRetired({ code: saved.code, successor }));
    return successor;
  };

export const chooseRegion =
  (place: Place): AppThunk =>
  (dispatch) => {
    // A recent choice may date from an older table.
    dispatch(locationActions.regionChosen(dispatch(renewPlace(place))));
  };
