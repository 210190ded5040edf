import { locationActions } from './slice';

export { locateMe } from './locate';
export { chooseRegion } from './places';
export * from './selectors';
export type { LocationMode, LocationProblem } from './slice';

export const { pickerOpened, pickerRequested, problemDismissed, regionChosen } =
  locationActions;
