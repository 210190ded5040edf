import { combineReducers } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { outboxReducer, outboxSchema } from '../outbox/slice';
import { persisted } from '../persisted';
import { choicesReducer, choicesSchema } from './choices';

/** One record, so that a deletion and the toggles it turns off are stored together or not at all. */
export const persistedAlerts = persisted(
  {
    name: 'alerts',
    reducer: combineReducers({
      choices: choicesReducer,
      outbox: outboxReducer,
    }),
  },
  v.object({ choices: choicesSchema, outbox: outboxSchema })
);
