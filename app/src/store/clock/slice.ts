import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@weather-prep/core';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ now: Date.now() }),
  reducers: {
    clockTicked: (state, { payload }: PayloadAction<Instant>) => {
      state.now = payload;
    },
  },
});
