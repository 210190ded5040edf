import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { RootState } from '../index';
import { persisted } from '../persisted';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const schema = v.object({ theme: v.picklist(THEME_CHOICES) });
const initialState: v.InferOutput<typeof schema> = { theme: 'system' };

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChosen: (state, { payload }: PayloadAction<ThemeChoice>) => {
      state.theme = payload;
    },
  },
});

export const persistedSettings = persisted(slice, schema);
export const { themeChosen } = slice.actions;

export const selectThemeChoice = (state: RootState): ThemeChoice =>
  state.settings.theme;
