import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { ALERT_TOGGLES, alertPrefsSchema } from '@weather-prep/core';
import type { AlertToggle } from '@weather-prep/core';
import * as v from 'valibot';

import { serverDataDeletionQueued } from '../outbox/slice';

export const choicesSchema = v.object({
  toggles: v.pick(alertPrefsSchema, ALERT_TOGGLES),
  summaryTime: alertPrefsSchema.entries.summaryTime,
  /** The person said no to the prompt, or took the permission back. */
  isRefused: v.boolean(),
});
export type Choices = v.InferOutput<typeof choicesSchema>;
export type Toggles = Choices['toggles'];

const ALL_OFF: Toggles = {
  summary: false,
  rainNow: false,
  heavyRain: false,
  heavySnow: false,
  heatWave: false,
  coldWave: false,
};

export const isAnyOn = (toggles: Toggles): boolean =>
  ALERT_TOGGLES.some((toggle) => toggles[toggle]);

const initialState: Choices = {
  toggles: ALL_OFF,
  summaryTime: '07:00',
  isRefused: false,
};

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertSwitched: (
      { toggles },
      { payload }: PayloadAction<{ toggle: AlertToggle; isOn: boolean }>
    ) => {
      toggles[payload.toggle] = payload.isOn;
    },
    /** `HH:mm` on Korea's clock. */
    summaryTimeChosen: (choices, { payload }: PayloadAction<string>) => {
      choices.summaryTime = payload;
    },
    permissionLearned: (
      choices,
      { payload: isGranted }: PayloadAction<boolean>
    ) => {
      choices.isRefused = !isGranted;
      if (!isGranted) choices.toggles = ALL_OFF;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(serverDataDeletionQueued, (choices) => {
      choices.toggles = ALL_OFF;
    }),
});

export const choicesReducer = slice.reducer;
export const { alertSwitched, summaryTimeChosen, permissionLearned } =
  slice.actions;
