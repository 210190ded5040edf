import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { alertPrefsSchema } from '@weather-prep/core';
import type { AlertPrefs } from '@weather-prep/core';
import * as v from 'valibot';

const entrySchema = v.object({
  serial: v.number(),
  kind: v.picklist(['putPrefs', 'deleteInstall', 'deleteStats']),
  /** An accepted entry stays, to be repeated, while an older request may still land on top of it. */
  status: v.picklist(['waiting', 'failed', 'accepted']),
});
export type Entry = v.InferOutput<typeof entrySchema>;

export const outboxSchema = v.object({
  entries: v.array(entrySchema),
  lastSerial: v.number(),
  /** What the server is to hold; null for no record at all. */
  prefs: v.nullable(alertPrefsSchema),
});
export type Outbox = v.InferOutput<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { entries: [], lastSerial: 0, prefs: null };

const enqueue = (
  outbox: Outbox,
  kind: Entry['kind'],
  supersedes: (older: Entry) => boolean = () => false
): void => {
  outbox.lastSerial += 1;
  outbox.entries = [
    ...outbox.entries.filter((old) => old.kind !== kind && !supersedes(old)),
    { serial: outbox.lastSerial, kind, status: 'waiting' },
  ];
};

const find = (outbox: Outbox, serial: number): Entry | undefined =>
  outbox.entries.find((entry) => entry.serial === serial);

const slice = createSlice({
  name: 'outbox',
  initialState: EMPTY_OUTBOX,
  reducers: {
    prefsQueued: (outbox, { payload }: PayloadAction<AlertPrefs>) => {
      outbox.prefs = payload;
      enqueue(
        outbox,
        'putPrefs',
        ({ kind, status }) => kind === 'deleteInstall' && status === 'accepted'
      );
    },
    serverDataDeletionQueued: (outbox) => {
      outbox.prefs = null;
      enqueue(outbox, 'deleteInstall', ({ kind }) => kind === 'putPrefs');
    },
    statsDeletionQueued: (outbox) => enqueue(outbox, 'deleteStats'),
    entryAccepted: (
      outbox,
      { payload }: PayloadAction<{ serial: number; isInDoubt: boolean }>
    ) => {
      const entry = find(outbox, payload.serial);
      if (!entry) return;
      entry.status = 'accepted';
      const overtaken = entry.kind === 'deleteInstall' && outbox.prefs !== null;
      if (overtaken || !payload.isInDoubt) {
        outbox.entries.splice(outbox.entries.indexOf(entry), 1);
      }
    },
    entryFailed: (outbox, { payload: serial }: PayloadAction<number>) => {
      const entry = find(outbox, serial);
      if (entry?.status === 'waiting') entry.status = 'failed';
    },
  },
});

export const outboxReducer = slice.reducer;
export const {
  prefsQueued,
  serverDataDeletionQueued,
  statsDeletionQueued,
  entryAccepted,
  entryFailed,
} = slice.actions;
