import { addClockEffects } from './clock/effects';
import { addForecastEffects } from './forecast/effects';
import type { AddEffects } from './index';
import { addLocationEffects } from './location/effects';

export const EFFECTS: AddEffects[] = [
  addClockEffects,
  addForecastEffects,
  addLocationEffects,
];
