import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { ITEMS, noteSighting, sightingSchema } from '@weather-prep/core';
import type { Glimpse, Item, KoreaDate, Sighting } from '@weather-prep/core';
import * as v from 'valibot';

import { persisted } from '../persisted';

interface ChecklistState {
  /** The Korean day that all of this belongs to; on any other day it is void. */
  date: KoreaDate;
  packed: Partial<Record<Item, boolean>>;
  /** Ticks follow the person from region to region; what they saw does not. */
  seenRegion: string;
  seen: Partial<Record<Item, Sighting>>;
}

const blankDay = (date: KoreaDate): ChecklistState => ({
  date,
  packed: {},
  seenRegion: '',
  seen: {},
});

const stateOn = (state: ChecklistState, date: KoreaDate): ChecklistState =>
  state.date === date ? state : blankDay(date);

export interface Look {
  date: KoreaDate;
  regionCode: string;
  glimpses: [Item, Glimpse][];
}

const slice = createSlice({
  name: 'checklist',
  initialState: blankDay(''),
  reducers: {
    packToggled: (
      state,
      {
        payload: { date, item },
      }: PayloadAction<{ date: KoreaDate; item: Item }>
    ) => {
      const day = stateOn(state, date);
      day.packed[item] = !day.packed[item];
      return day;
    },
    looked: (
      state,
      { payload: { date, regionCode, glimpses } }: PayloadAction<Look>
    ) => {
      const day = stateOn(state, date);
      if (day.seenRegion !== regionCode) day.seen = {};
      day.seenRegion = regionCode;
      for (const [item, glimpse] of glimpses) {
        day.seen[item] = noteSighting(day.seen[item], glimpse);
      }
      return day;
    },
  },
});

export const { packToggled, looked } = slice.actions;

const itemSchema = v.picklist(ITEMS);

export const persistedChecklist = persisted(
  slice,
  v.object({
    date: v.string(),
    packed: v.record(itemSchema, v.boolean()),
    seenRegion: v.string(),
    seen: v.record(itemSchema, sightingSchema),
  })
);
