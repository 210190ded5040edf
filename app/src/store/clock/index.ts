import type { Instant } from '@weather-prep/core';

import type { RootState } from '../index';
import { clockSlice } from './slice';

export const { clockTicked } = clockSlice.actions;

export const selectNow = (state: RootState): Instant => state.clock.now;
