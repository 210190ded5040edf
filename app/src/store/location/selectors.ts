import { HOUR } from '@weather-prep/core';
import type { Place } from '@weather-prep/core';

import { selectNow } from '../clock';
import type { RootState } from '../index';
import type { LocationMode, LocationProblem } from './slice';

const FIX_IS_CURRENT_FOR = HOUR;

export const selectPlace = (state: RootState): Place | null =>
  state.location.place;

export const selectLocationMode = (state: RootState): LocationMode =>
  state.location.mode;

/** How the place relates to where the phone is; null for one chosen by hand. */
export const selectPlaceQualifier = (
  state: RootState
): 'near' | 'lastKnown' | null => {
  const { mode, lastFix, hasLastAttemptFailed } = state.location;
  if (mode === 'manual') return null;
  const isCurrent =
    lastFix !== null &&
    !hasLastAttemptFailed &&
    selectNow(state) - lastFix.at <= FIX_IS_CURRENT_FOR;
  return isCurrent ? 'near' : 'lastKnown';
};

export const selectRecentPlaces = (state: RootState): Place[] =>
  state.location.recents;

export const selectIsOnboarded = ({ location }: RootState): boolean =>
  location.isOnboarded || location.place !== null;

/** True while a fix that the person asked for is on its way. */
export const selectIsLocating = (state: RootState): boolean =>
  state.location.attempt?.isAskedFor ?? false;

export const selectLocationProblem = (
  state: RootState
): LocationProblem | null => state.location.problem;

export const selectIsPickerWanted = (state: RootState): boolean =>
  state.location.isPickerWanted;
