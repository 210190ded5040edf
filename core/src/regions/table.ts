export const UNITS_PER_DEGREE = 10_000;
export const NAME_SEPARATOR = '\n';

/**
 * Regions in columns, sorted by code. Number arrays and a few long strings
 * make far less bytecode than an object a row, and cost nothing until read.
 */
export interface RegionTable {
  kind: 'base' | 'full';
  codes: readonly number[];
  /** Whole multiples of 1 / UNITS_PER_DEGREE, as is `lons`. */
  lats: readonly number[];
  lons: readonly number[];
  gridXs: readonly number[];
  gridYs: readonly number[];
  /** For each name without a row of its own, the row of its district. */
  aliasRows: readonly number[];
  /** A line for each row, then a line for each alias. */
  names: { ko: string; en: string };
}
