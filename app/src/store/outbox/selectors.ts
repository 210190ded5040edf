import type { UnknownAction } from '@reduxjs/toolkit';

import { selectForecastFailure } from '../forecast/selectors';
import type { RootState } from '../index';
import { connectivityChanged } from '../lifecycle';
import type { Entry, Outbox } from './slice';

export const selectOutbox = (state: RootState): Outbox => state.alerts.outbox;

/** Null once the server has accepted, as when nothing was asked. */
export const selectPending = (
  state: RootState,
  kind: Entry['kind']
): 'waiting' | 'failed' | null => {
  const entry = selectOutbox(state).entries.find((one) => one.kind === kind);
  return entry && entry.status !== 'accepted' ? entry.status : null;
};

/** Preferences wait behind a deletion, so its failure is theirs too. */
export const selectArePrefsUnsaved = (state: RootState): boolean => {
  const prefs = selectPending(state, 'putPrefs');
  return (
    prefs === 'failed' ||
    (prefs === 'waiting' && selectPending(state, 'deleteInstall') === 'failed')
  );
};

/** The system also reports the network at launch, which is no reason to ask again. */
export const isReconnection = (
  action: UnknownAction,
  before: RootState
): boolean =>
  connectivityChanged.match(action) &&
  action.payload &&
  selectForecastFailure(before) === 'offline';
