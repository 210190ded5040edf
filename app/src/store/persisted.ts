import { storage } from '@platform/storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { PersistedState, Storage } from 'redux-persist';
import * as v from 'valibot';

type Stored = Record<string, unknown>;

/** Turns what one version stored into what the next version stores. */
export type Migration = (stored: Stored) => Stored;

interface StoredFields<State> {
  entries: { [Field in keyof State]?: v.GenericSchema<unknown, State[Field]> };
}

/** A field that is damaged falls back to its default alone. */
const validFields = (
  entries: Record<string, v.GenericSchema>,
  stored: Stored
): Stored =>
  Object.fromEntries(
    Object.entries(entries).flatMap(([field, schema]) => {
      const result = v.safeParse(schema, stored[field]);
      return result.success ? [[field, result.output]] : [];
    })
  );

/** After a failed read, redux-persist would at once save defaults over the real data. */
const storageThatSparesUnreadData = (): Storage => {
  let skipsWrite = false;
  return {
    getItem: (key) =>
      storage.getItem(key).catch(() => {
        skipsWrite = true;
        return null;
      }),
    setItem: async (key, value) => {
      if (skipsWrite) skipsWrite = false;
      else await storage.setItem(key, value);
    },
    removeItem: (key) => storage.removeItem(key),
  };
};

/**
 * Keeps the schema's fields of a slice under `persist:<slice name>`. The first
 * format is version 1; to change it, append a migration.
 */
export const persisted =
  <State extends object>(
    slice: { name: string; reducer: Reducer<State> },
    schema: StoredFields<NoInfer<State>>,
    migrations: Migration[] = []
  ) =>
  (): Reducer<State> =>
    persistReducer(
      {
        key: slice.name,
        version: migrations.length + 1,
        storage: storageThatSparesUnreadData(),
        whitelist: Object.keys(schema.entries),
        // By default, a read slower than 5 s starts the app empty and saves that.
        timeout: 0,
        migrate: async (stored) =>
          stored &&
          (validFields(
            schema.entries as Record<string, v.GenericSchema>,
            migrations
              .slice((stored._persist?.version ?? 1) - 1)
              .reduce<Stored>((state, migrate) => migrate(state), stored)
          ) as PersistedState),
      },
      slice.reducer
    ) as unknown as Reducer<State>;

/** A stored list that loses only its damaged entries. */
export const intactEntries = <Entry>(
  entrySchema: v.GenericSchema<unknown, Entry>,
  most: number
): v.GenericSchema<unknown, Entry[]> =>
  v.pipe(
    v.array(v.fallback(v.nullable(entrySchema), null)),
    v.transform((entries) =>
      entries.filter((entry) => entry !== null).slice(0, most)
    )
  ) as v.GenericSchema<unknown, Entry[]>;
