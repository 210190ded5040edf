import {
  DAY,
  HOUR,
  MINUTE,
  bandOf,
  formatKorea,
  koreaDate,
  koreaHour,
  parseKorea,
} from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';

import type { Cell } from '../weather/model.ts';
import type { World } from '../weather/world.ts';
import { listing } from './feed.ts';
import type { Feed, Question, Row } from './feed.ts';

const ISSUE_HOURS = [5, 11, 17, 23];
const READY_AFTER = 10 * MINUTE;
const GRADE_WORDS = ['좋음', '보통', '나쁨', '매우나쁨'];
const OZONE_MONTHS = { first: 4, last: 10 };

type InformCode = 'PM10' | 'PM25' | 'O3';

/** A day takes its worst hour's grade, so no reading is worse than its forecast. */
const bandFor = (
  world: World,
  informCode: InformCode,
  day: Instant,
  cell: Cell
): number => {
  if (informCode === 'O3') return GRADE_WORDS.indexOf('보통');
  const pollutant = informCode === 'PM10' ? 'pm10' : 'pm25';
  const hours = world.hours(day, 0, 24, cell);
  return bandOf(pollutant, Math.max(...hours.map((hour) => hour[pollutant])));
};

const IMAGES: Row = Object.fromEntries(
  [1, 2, 3, 4, 5, 6].map((n) => [
    `imageUrl${n}`,
    `https://example.invalid/${n}.png`,
  ])
);

const rowsOf = (
  { world, country }: Question,
  midnight: Instant,
  issue: Instant
): Row[] => {
  const month = Number(formatKorea(issue, 'M'));
  const hasOzone = month >= OZONE_MONTHS.first && month <= OZONE_MONTHS.last;
  const dustDays = koreaHour(issue) >= 17 ? 3 : 2;
  const reach: [InformCode, number][] = [
    ['PM10', dustDays],
    ['PM25', dustDays],
    ['O3', hasOzone ? 2 : 0],
  ];
  return reach.flatMap(([informCode, days]) =>
    Array.from({ length: days }, (_, ahead) => {
      const day = midnight + ahead * DAY;
      return {
        informCode,
        informData: koreaDate(day),
        dataTime: formatKorea(issue, 'YYYY-MM-DD HH[시 발표]'),
        informGrade: [...country.dustZones]
          .map(
            ([zone, cell]) =>
              `${zone} : ${GRADE_WORDS[bandFor(world, informCode, day, cell)]}`
          )
          .join(','),
        informOverall: '○ 실제 예보가 아닌 예시 자료입니다.',
        informCause: '○ 실제 예보가 아닌 예시 자료입니다.',
        actionKnack: null,
        ...IMAGES,
      };
    })
  );
};

/** One reply mixes the day's issues, dates and pollutants, whatever `informCode` says. */
export const airForecast: Feed = (question) => {
  const { query, now, publishedBy } = question;
  const midnight = parseKorea(
    query.get('searchDate') ?? koreaDate(now),
    'YYYY-MM-DD'
  );
  if (midnight === null) return listing([]);

  const newestFirst = ISSUE_HOURS.map((hour) => midnight + hour * HOUR)
    .filter((issue) => issue + READY_AFTER <= publishedBy)
    .reverse()
    .flatMap((issue) => rowsOf(question, midnight, issue));
  const fromEnd = (count: number): number =>
    Math.max(0, newestFirst.length - count);
  return {
    totalCount: newestFirst.length,
    // Pages are cut from the oldest row, so a short one lacks the newest issue.
    page: (start, end) => newestFirst.slice(fromEnd(end), fromEnd(start)),
  };
};
