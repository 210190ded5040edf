import type { Row } from './envelope.ts';
import type { Ask } from './feed.ts';
import type { Query } from './gateway.ts';

/** Twice the longest real listing, so that a wild `totalCount` costs little. */
const MOST_PAGES = 8;

/**
 * Every row of a listing. Only a full page can have a successor: `totalCount`
 * alone has been seen at 0 beside real rows.
 */
export const askAllPages = async (
  ask: Ask,
  query: Query,
  numOfRows: number
): Promise<Row[]> => {
  const first = await ask({ ...query, numOfRows, pageNo: 1 });
  if (first.rows.length !== numOfRows) return first.rows;
  const pages = Math.min(Math.ceil(first.totalCount / numOfRows), MOST_PAGES);
  const rest = await Promise.all(
    Array.from({ length: Math.max(pages - 1, 0) }, (_, index) =>
      ask({ ...query, numOfRows, pageNo: index + 2 })
    )
  );
  return [first, ...rest].flatMap((page) => page.rows);
};
