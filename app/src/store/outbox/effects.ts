import { clockTicked } from '../clock';
import type { AddEffects } from '../index';
import { appLaunched } from '../lifecycle';
import { isReconnection, selectOutbox } from './selectors';
import { createSender } from './sender';

/** A burst of taps goes in one request, and never as part of the launch. */
export const EVENTS_WAIT = 5000;

export const addOutboxEffects: AddEffects = (startListening) =>
  startListening({
    actionCreator: appLaunched,
    effect: (_launch, { dispatch, getState, signal: launch }) => {
      const { sendEntries, sendEvents } = createSender(dispatch, getState);

      // The clock ticks each minute and on each return to the app.
      startListening({
        predicate: (action, state, before) =>
          selectOutbox(state).lastSerial !== selectOutbox(before).lastSerial ||
          clockTicked.match(action) ||
          isReconnection(action, before),
        effect: (_action, { signal }) => sendEntries(signal),
      });
      // Not on leaving the app: Android would not store that they had gone, and they would go twice.
      startListening({
        predicate: (action, state, before) =>
          state.stats.lastSerial !== before.stats.lastSerial ||
          isReconnection(action, before),
        effect: async (_action, { cancelActiveListeners, delay, signal }) => {
          cancelActiveListeners();
          await delay(EVENTS_WAIT);
          await sendEvents(signal);
        },
      });

      return sendEntries(launch);
    },
  });
