import type { Instant } from '@weather-prep/core';

import type { Cell, Extent } from './model.ts';

const isInside = (where: NonNullable<Extent['where']>, cell: Cell): boolean =>
  typeof where === 'function'
    ? where(cell)
    : where.some(
        ({ gridX, gridY }) => gridX === cell.gridX && gridY === cell.gridY
      );

/** Something that has no cell is covered only by an extent that names no place. */
export const covers = (
  { from = -Infinity, until = Infinity, where }: Extent,
  at: Instant,
  cell: Cell | null
): boolean =>
  at >= from &&
  at < until &&
  (where === undefined || (cell !== null && isInside(where, cell)));
