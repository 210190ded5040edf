import { clockTicked } from '../clock';
import type { AddEffects, AppThunk } from '../index';
import {
  appForegrounded,
  appLaunched,
  connectivityChanged,
} from '../lifecycle';
import { selectPlace } from '../location/selectors';
import { isRetryDue, isWorthChecking } from './policy';
import { refreshForecast } from './refresh';
import { selectBundle, selectCheck } from './selectors';

const refreshIf =
  (isDue: typeof isRetryDue): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (isDue(selectBundle(state), selectCheck(state), Date.now())) {
      dispatch(refreshForecast());
    }
  };

export const addForecastEffects: AddEffects = (startListening) =>
  startListening({
    actionCreator: appLaunched,
    effect: (_launch, { dispatch }) => {
      dispatch(refreshForecast());

      // Only from here on, so that nothing is asked for before the cache is drawn.
      startListening({
        predicate: (action, state, before) =>
          appForegrounded.match(action) ||
          (connectivityChanged.match(action) && action.payload) ||
          selectPlace(state)?.code !== selectPlace(before)?.code,
        effect: () => dispatch(refreshIf(isWorthChecking)),
      });
      startListening({
        actionCreator: clockTicked,
        effect: () => dispatch(refreshIf(isRetryDue)),
      });
    },
  });
