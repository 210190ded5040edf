import type { Instant } from '@weather-prep/core';

import type { Country } from '../geography/country.ts';
import type { Cell } from '../weather/model.ts';
import type { World } from '../weather/world.ts';

export type Row = Record<string, string | number | null>;

export interface Question {
  query: URLSearchParams;
  now: Instant;
  /** What is due by this time is out. It trails `now` while the provider is late. */
  publishedBy: Instant;
  world: World;
  country: Country;
}

/** Rows are made only for the page that is asked for. */
export interface Listing {
  totalCount: number;
  page(start: number, end: number): Row[];
}

/** An HTTP 200 whose envelope has a header and no body. */
export interface Refusal {
  resultCode: string;
  resultMsg: string;
}

export type Feed = (question: Question) => Listing | Refusal;

export const NO_DATA: Refusal = { resultCode: '03', resultMsg: 'NO_DATA' };

export const outOfReach = (resultCode: string, days: number): Refusal => ({
  resultCode,
  resultMsg: `최근 ${days}일 간의 자료만 제공합니다.`,
});

export const listingOf = <T>(
  items: readonly T[],
  rowOf: (item: T) => Row
): Listing => ({
  totalCount: items.length,
  page: (start, end) => items.slice(start, end).map(rowOf),
});

export const listing = (rows: readonly Row[]): Listing =>
  listingOf(rows, (row) => row);

/** Null unless `nx` and `ny` name a cell of the 149 × 253 grid. */
export const cellAsked = (query: URLSearchParams): Cell | null => {
  const gridX = Number(query.get('nx'));
  const gridY = Number(query.get('ny'));
  const isUpTo = (value: number, last: number): boolean =>
    Number.isInteger(value) && value >= 1 && value <= last;
  return isUpTo(gridX, 149) && isUpTo(gridY, 253) ? { gridX, gridY } : null;
};
