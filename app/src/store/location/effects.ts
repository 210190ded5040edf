import { isAnyOf } from '@reduxjs/toolkit';

import { checkEnded } from '../forecast/slice';
import type { AddEffects } from '../index';
import { appForegrounded, appLaunched } from '../lifecycle';
import { followPhone } from './locate';
import { renewPlace } from './places';
import { selectPlace } from './selectors';

export const addLocationEffects: AddEffects = (startListening) => {
  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded),
    effect: (_action, { dispatch }) => dispatch(followPhone()),
  });

  // The server's refusal is the cue, so that a launch need not load the table to look.
  startListening({
    actionCreator: checkEnded,
    effect: ({ payload }, { dispatch, getState }) => {
      const saved = selectPlace(getState());
      if (payload.failure === 'unknownRegion' && saved)
        dispatch(renewPlace(saved));
    },
  });
};
