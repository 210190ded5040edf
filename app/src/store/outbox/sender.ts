import { deleteInstall, putAlertPrefs } from '@network/installs';
import { deleteStats, postEvents } from '@network/stats';
import { installId } from '@platform/installId';
import { koreaIso } from '@weather-prep/core';
import pLimit from 'p-limit';

import type { AppDispatch, RootState } from '../index';
import { eventsSent } from '../stats';
import { requestAnswered, requestSent } from './doubt';
import { selectOutbox, selectPending } from './selectors';
import { entryAccepted, entryFailed } from './slice';
import type { Entry, Outbox } from './slice';

const REQUESTS: Record<Entry['kind'], (outbox: Outbox) => Promise<void>> = {
  putPrefs: async ({ prefs }) => {
    if (prefs) await putAlertPrefs(prefs);
  },
  deleteInstall,
  deleteStats,
};

/** Nothing is started once `signal` is aborted, as it is when the store closes. */
interface Sender {
  /** Tries each entry that is due, once. */
  sendEntries: (signal: AbortSignal) => Promise<void>;
  sendEvents: (signal: AbortSignal) => Promise<void>;
}

/** Every request that changes the server goes through here, one at a time. */
export const createSender = (
  dispatch: AppDispatch,
  getState: () => RootState
): Sender => {
  const oneAtATime = pLimit(1);
  const acceptedThisLaunch = new Set<number>();
  let isPassWaiting = false;

  const succeeds = async (request: () => Promise<void>): Promise<boolean> => {
    dispatch(requestSent(Date.now()));
    try {
      await request();
    } catch {
      return false;
    }
    dispatch(requestAnswered());
    return true;
  };

  const isDue = ({ serial, kind }: Entry): boolean => {
    const state = getState();
    // A queued deletion must not wipe the alerts that were turned on after it.
    if (kind === 'putPrefs' && selectPending(state, 'deleteInstall')) {
      return false;
    }
    return !acceptedThisLaunch.has(serial) || Date.now() >= state.doubt.until;
  };

  const pass = async (
    signal: AbortSignal,
    tried: number[] = []
  ): Promise<void> => {
    const outbox = selectOutbox(getState());
    const entry = outbox.entries.find(
      (one) => !tried.includes(one.serial) && isDue(one)
    );
    if (!entry || signal.aborted) return;

    const { serial, kind } = entry;
    const sentAt = Date.now();
    if (await succeeds(() => REQUESTS[kind](outbox))) {
      acceptedThisLaunch.add(serial);
      const isInDoubt = sentAt < getState().doubt.until;
      dispatch(entryAccepted({ serial, isInDoubt }));
    } else {
      dispatch(entryFailed(serial));
    }
    return pass(signal, [...tried, serial]);
  };

  const sendBuffer = async (signal: AbortSignal): Promise<void> => {
    if (signal.aborted || getState().stats.events.length === 0) return;
    const id = await installId();
    // Read after the wait, in which consent may have been withdrawn.
    const { consent, events } = getState().stats;
    const last = events[events.length - 1];
    if (!consent || !last || selectPending(getState(), 'deleteStats')) return;
    const batch = {
      installId: id,
      events: events.map(({ name, at }) => ({ name, at: koreaIso(at) })),
    };
    if (await succeeds(() => postEvents(batch))) {
      dispatch(eventsSent(last.serial));
    }
  };

  return {
    sendEntries: async (signal) => {
      if (isPassWaiting) return;
      isPassWaiting = true;
      await oneAtATime(() => {
        isPassWaiting = false;
        return pass(signal);
      });
    },
    sendEvents: (signal) => oneAtATime(sendBuffer, signal),
  };
};
