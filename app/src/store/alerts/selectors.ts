import type { RootState } from '../index';
import { isAnyOn } from './choices';
import type { Choices } from './choices';

export const selectAlertChoices = (state: RootState): Choices =>
  state.alerts.choices;

export const selectIsAnyAlertOn = (state: RootState): boolean =>
  isAnyOn(state.alerts.choices.toggles);
