import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';

export const FULL_TABLE = 'core/src/regions/tables/full.json';
export const REFERENCE_GRID = '../shared/regions/kma-grid-2026-07.csv';

const generateTable = (out: string): void => {
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    'scripts/regions/main.ts',
    REFERENCE_GRID,
    '--out',
    out,
  ]);
};

/** Lays the full table for the length of `work` if the checkout lacks it and KMA's grid is at hand. */
export const withFullTable = async (
  work: (table: 'full' | 'base') => Promise<void>
): Promise<void> => {
  if (existsSync(FULL_TABLE)) return work('full');
  if (!existsSync(REFERENCE_GRID)) return work('base');
  const remove = (): void => rmSync(FULL_TABLE, { force: true });
  process.once('exit', remove).once('SIGINT', () => process.exit(130));
  generateTable(FULL_TABLE);
  await work('full').finally(remove);
};
