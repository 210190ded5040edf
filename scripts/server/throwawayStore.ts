import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

export type Engine = 'SQLite' | 'PostgreSQL';

export interface Store {
  dataDir: string;
  databaseUrl: string | null;
  /** The same, as the server's settings. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

const administer = async (statement: string): Promise<void> => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty place for a database. PostgreSQL's is on the server that `.ci/postgres` starts. */
export const createStore = async (
  engine: Engine = 'SQLite'
): Promise<Store> => {
  if (engine === 'SQLite') {
    const dataDir = await mkdtemp(join(tmpdir(), 'weather-prep-'));
    return {
      dataDir,
      databaseUrl: null,
      env: { DATA_DIR: dataDir },
      remove: () => rm(dataDir, { recursive: true, force: true }),
    };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = new URL(name, process.env.TEST_DATABASE_URL).href;
  await administer(`create database ${name}`);
  return {
    dataDir: '',
    databaseUrl,
    env: { DATABASE_URL: databaseUrl },
    remove: () => administer(`drop database ${name} with (force)`),
  };
};
