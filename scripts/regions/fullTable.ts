import type { RegionTable } from '../../core/src/regions/table.ts';
import { buildTable } from './buildTable.ts';
import { fullRows } from './fullRows.ts';
import { gridRecordsOf } from './gridSheet.ts';
import { readSheets } from './sheets.ts';

/** From KMA's grid workbook, or a CSV saved from it. */
export async function buildFullTable(
  path: string,
  encoding = 'utf-8'
): Promise<RegionTable> {
  try {
    const records = gridRecordsOf(await readSheets(path, encoding));
    return buildTable('full', fullRows(records));
  } catch (cause) {
    throw new Error(`Cannot use ${path}: ${(cause as Error).message}`, {
      cause,
    });
  }
}
