import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { alertPrefsSchema, MINUTE } from '@weather-prep/core';
import type { AlertPrefs, Instant } from '@weather-prep/core';
import * as v from 'valibot';

/** How long a request that got no answer may still be on its way to the server. */
export const LATE_LANDING = 5 * MINUTE;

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
  /** Set before sending, so that it also covers an app killed mid-request. */
  unansweredAt: v.nullable(v.number()),
  doubtUntil: v.number(),
});
export type Outbox = v.InferOutput<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = {
  entries: [],
  lastSerial: 0,
  prefs: null,
  unansweredAt: null,
  doubtUntil: 0,
};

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
    requestSent: (outbox, { payload: now }: PayloadAction<Instant>) => {
      if (outbox.unansweredAt !== null) {
        outbox.doubtUntil = outbox.unansweredAt + LATE_LANDING;
      }
      outbox.unansweredAt = now;
    },
    requestAnswered: (outbox) => {
      outbox.unansweredAt = null;
    },
    entryAccepted: (
      outbox,
      { payload }: PayloadAction<{ serial: number; sentAt: Instant }>
    ) => {
      const entry = find(outbox, payload.serial);
      if (!entry) return;
      entry.status = 'accepted';
      const overtaken = entry.kind === 'deleteInstall' && outbox.prefs !== null;
      if (overtaken || payload.sentAt >= outbox.doubtUntil) {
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
  requestSent,
  requestAnswered,
  entryAccepted,
  entryFailed,
} = slice.actions;
