import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { openDatabase } from '../../src/storage/database.ts';

const { TEST_DATABASE_URL } = process.env;

/** The engines that storage tests run on: `.ci/postgres COMMAND` adds the second. */
export const ENGINES = TEST_DATABASE_URL
  ? ['SQLite', 'PostgreSQL']
  : ['SQLite'];

const administer = async (statement) => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty place for a database, as the environment variables that name it. */
export const createStore = async (engine = 'SQLite') => {
  if (engine === 'SQLite') {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'weather-prep-'));
    return {
      env: { DATA_DIR },
      remove: () => rm(DATA_DIR, { recursive: true, force: true }),
    };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    env: { DATABASE_URL: new URL(name, TEST_DATABASE_URL).href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
};

export const openStore = ({ env }) =>
  openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });

/** A migrated, empty database that is removed when test `t` ends. */
export const testDatabase = async (t, engine = 'SQLite') => {
  const store = await createStore(engine);
  const db = await openStore(store);
  t.after(async () => {
    await db.destroy();
    await store.remove();
  });
  return db;
};
