import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { judgeDay, judgeWeek, koreaDate, risenFrom } from '@weather-prep/core';
import type { Glimpse, Item, ItemVerdict } from '@weather-prep/core';

import { selectNow } from '../clock';
import { selectBundle } from '../forecast';
import type { RootState } from '../index';

// Reselect's default keeps a result for every minute that the app stays open.
const createLatestSelector = createSelectorCreator(lruMemoize);

export const selectToday = createLatestSelector([selectNow], koreaDate);

export const selectVerdicts = createLatestSelector(
  [selectBundle, selectNow],
  (bundle, now) => (bundle ? judgeDay(bundle, now) : [])
);

export const selectWeekVerdicts = createLatestSelector(
  [selectBundle, selectNow],
  (bundle, now) => (bundle ? judgeWeek(bundle, now) : [])
);

/** The date is compared on every read, since no timer runs on a sleeping phone. */
const selectTodaysList = (
  state: RootState
): RootState['checklist'] | undefined =>
  state.checklist.date === selectToday(state) ? state.checklist : undefined;

export const selectIsPacked = (state: RootState, item: Item): boolean =>
  selectTodaysList(state)?.packed[item] ?? false;

/** The earlier look today at this region, if the verdict has risen since. */
export const selectRisenFrom = (
  state: RootState,
  { item, level, isToday }: ItemVerdict
): Glimpse | undefined => {
  const list = selectTodaysList(state);
  return isToday && list && list.seenRegion === selectBundle(state)?.regionCode
    ? risenFrom(list.seen[item], level)
    : undefined;
};
