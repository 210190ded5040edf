import {
  DAY,
  HOUR,
  MINUTE,
  koreaHour,
  roundWhole,
  startOfKoreaDay,
} from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';

import type { Cloud, Weather } from '../weather/model.ts';
import { dailyRange } from '../weather/world.ts';
import { NO_DATA, listing, outOfReach } from './feed.ts';
import type { Feed, Question, Row } from './feed.ts';
import { PTY, instantOf } from './kmaValues.ts';

const READY_AFTER = 30 * MINUTE;
const LAST_DAY_IN_HALVES = 7;

const DRY_WORDS: Record<Cloud, string> = {
  clear: '맑음',
  cloudy: '구름많음',
  overcast: '흐림',
};
/** By forecast PTY. */
const WET_WORDS = ['', '비', '비/눈', '눈', '소나기'];

/** Day N, counted from the date of the issue. */
interface IssueDay {
  n: number;
  midnight: Instant;
}

/** Issues are at 06:00 and 18:00. */
const issueUpTo = (at: Instant): Instant => {
  const evening = startOfKoreaDay(at) - 6 * HOUR;
  return at - ((at - evening) % (12 * HOUR));
};

const daysOf = (issue: Instant): IssueDay[] =>
  [4, 5, 6, 7, 8, 9, 10]
    .slice(koreaHour(issue) === 6 ? 0 : 1)
    .map((n) => ({ n, midnight: startOfKoreaDay(issue) + n * DAY }));

const midRange =
  (
    rowOf: (regId: string, days: IssueDay[], question: Question) => Row | null
  ): Feed =>
  (question) => {
    const { query, now, publishedBy } = question;
    const asked = instantOf(query.get('tmFc') ?? '');
    if (asked === null || asked !== issueUpTo(asked)) return NO_DATA;
    if (asked < startOfKoreaDay(now) - DAY) return outOfReach('99', 1);

    // Asked too early, KMA sends the previous issue and does not say so.
    const issue = Math.min(asked, issueUpTo(publishedBy - READY_AFTER));
    const regId = query.get('regId') ?? '';
    const row = rowOf(regId, daysOf(issue), question);
    return row ? listing([{ regId, ...row }]) : NO_DATA;
  };

const wordsFor = ({ cloud, falling }: Weather): string =>
  falling
    ? `${cloud === 'overcast' ? '흐리고' : '구름많고'} ${WET_WORDS[PTY[falling].forecast]}`
    : DRY_WORDS[cloud];

const wettest = (hours: Weather[]): Weather =>
  hours.reduce((worst, hour) => (hour.popPct > worst.popPct ? hour : worst));

export const midLand = midRange((regId, days, { world, country }) => {
  const cell = country.midLandZones.get(regId);
  // A city's code is answered too, with every chance 0 and no words.
  if (!cell && !country.midTempZones.has(regId)) return null;

  const chances: Row = {};
  const words: Row = {};
  for (const { n, midnight } of days) {
    const parts: [string, number, number][] =
      n <= LAST_DAY_IN_HALVES
        ? [
            [`${n}Am`, 0, 12],
            [`${n}Pm`, 12, 24],
          ]
        : [[`${n}`, 0, 24]];
    for (const [part, from, until] of parts) {
      const hour = cell && wettest(world.hours(midnight, from, until, cell));
      chances[`rnSt${part}`] = hour?.popPct ?? 0;
      words[`wf${part}`] = hour ? wordsFor(hour) : '';
    }
  }
  return { ...chances, ...words };
});

export const midTemperature = midRange((regId, days, { world, country }) => {
  const cell = country.midTempZones.get(regId);
  if (!cell) return null;

  const row: Row = {};
  for (const { n, midnight } of days) {
    const { minC, maxC } = dailyRange(world, midnight, cell);
    for (const [name, value] of Object.entries({ taMin: minC, taMax: maxC })) {
      row[`${name}${n}`] = roundWhole(value);
      // The width of the uncertainty, not temperatures.
      row[`${name}${n}Low`] = 1;
      row[`${name}${n}High`] = n <= LAST_DAY_IN_HALVES ? 1 : 2;
    }
  }
  return row;
});
