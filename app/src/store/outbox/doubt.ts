import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { MINUTE } from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';
import * as v from 'valibot';

import { persisted } from '../persisted';

/** How long a request that got no answer may still be on its way to the server. */
export const LATE_LANDING = 5 * MINUTE;

const schema = v.object({
  /** Set before sending, so that it also covers an app killed mid-request. */
  unansweredAt: v.nullable(v.number()),
  /** Until then, an old request may still land on top of a newer one. */
  until: v.number(),
});
const initialState: v.InferOutput<typeof schema> = {
  unansweredAt: null,
  until: 0,
};

const slice = createSlice({
  name: 'doubt',
  initialState,
  reducers: {
    requestSent: (doubt, { payload: now }: PayloadAction<Instant>) => {
      if (doubt.unansweredAt !== null) {
        doubt.until = doubt.unansweredAt + LATE_LANDING;
      }
      doubt.unansweredAt = now;
    },
    requestAnswered: (doubt) => {
      doubt.unansweredAt = null;
    },
  },
});

/** Apart from the outbox, so that sending statistics never saves over an outbox that could not be read. */
export const persistedDoubt = persisted(slice, schema);
export const { requestSent, requestAnswered } = slice.actions;
