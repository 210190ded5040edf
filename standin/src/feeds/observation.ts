import { DAY, MINUTE, startOfHour } from '@weather-prep/core';

import type { Cell, Reading } from '../weather/model.ts';
import { NO_DATA, cellAsked, listingOf, outOfReach } from './feed.ts';
import type { Feed } from './feed.ts';
import { PTY, baseAsked, dateAndTimeOf, windParts } from './kmaValues.ts';

const READY_AFTER = 10 * MINUTE;

/** Beyond Baengnyeong, Dokdo, Ieodo and the border there are no stations. */
const isUnobserved = ({ gridX, gridY }: Cell): boolean =>
  gridX < 20 || gridX > 145 || gridY < 8 || gridY > 150;

const categoriesOf = ({
  falling,
  humidity,
  precipMm,
  tempC,
  windDirDeg,
  windMs,
}: Partial<Reading>): Record<string, number> => {
  const wind =
    windMs == null || windDirDeg == null ? null : windParts(windMs, windDirDeg);
  return {
    PTY: falling ? PTY[falling].observed : 0,
    REH: humidity ?? -998,
    RN1: precipMm ?? -998.9,
    T1H: tempC ?? -999,
    UUU: wind?.UUU ?? -998.9,
    VEC: windDirDeg ?? -998,
    VVV: wind?.VVV ?? -998.9,
    WSD: windMs ?? -998.9,
  };
};

export const observation: Feed = ({ query, now, publishedBy, world }) => {
  const base = baseAsked(query);
  const cell = cellAsked(query);
  if (base === null || cell === null) return NO_DATA;
  if (now - base >= DAY) return outOfReach('10', 1);
  if (base !== startOfHour(base) || base + READY_AFTER > publishedBy) {
    return NO_DATA;
  }

  const [baseDate, baseTime] = dateAndTimeOf(base);
  const reading = isUnobserved(cell) ? {} : world.reading(base, cell);
  return listingOf(
    Object.entries(categoriesOf(reading)),
    ([category, value]) => ({
      baseDate,
      baseTime,
      category,
      nx: cell.gridX,
      ny: cell.gridY,
      obsrValue: String(value),
    })
  );
};
