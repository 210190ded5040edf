import { glimpseOf, isSameKoreaDay } from '@weather-prep/core';
import type { Item } from '@weather-prep/core';

import { selectNow } from '../clock';
import { selectBundle, selectForecastFailure } from '../forecast';
import type { AppThunk } from '../index';
import { recordEvent } from '../stats';
import { selectIsPacked, selectToday, selectVerdicts } from './selectors';
import { looked, packToggled } from './slice';

export * from './selectors';

export const togglePacked =
  (item: Item): AppThunk =>
  (dispatch, getState) => {
    dispatch(packToggled({ date: selectToday(getState()), item }));
    if (selectIsPacked(getState(), item)) dispatch(recordEvent('item_packed'));
  };

/** Remembers the verdicts on screen, so that a later rise can be pointed out. */
export const noteLook = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const bundle = selectBundle(state);
  if (!bundle) return;
  const updatedAt = Date.parse(bundle.fetchedAt);
  // Last night's cache, shown for the moment that a refresh takes, is not a look.
  if (
    !isSameKoreaDay(updatedAt, selectNow(state)) &&
    !selectForecastFailure(state)
  )
    return;
  dispatch(
    looked({
      date: selectToday(state),
      regionCode: bundle.regionCode,
      glimpses: selectVerdicts(state).map((verdict) => [
        verdict.item,
        glimpseOf(verdict, updatedAt),
      ]),
    })
  );
};
