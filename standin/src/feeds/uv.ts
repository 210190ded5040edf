import {
  DAY,
  HOUR,
  MINUTE,
  koreaHour,
  startOfKoreaDay,
} from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';

import type { Cell } from '../weather/model.ts';
import type { World } from '../weather/world.ts';
import { NO_DATA, listingOf, outOfReach } from './feed.ts';
import type { Feed, Row } from './feed.ts';
import { instantOf } from './kmaValues.ts';

const READY_AFTER = 10 * MINUTE;
const STEP_HOURS = 3;
const LAST_STEP = 75;

/** Each value is the peak of the three hours that start then. The tail is empty. */
const stepsOf = (world: World, issue: Instant, cell: Cell): Row => {
  const end = startOfKoreaDay(issue) + (koreaHour(issue) < 18 ? 3 : 4) * DAY;
  const steps: Row = {};
  for (let step = 0; step <= LAST_STEP; step += STEP_HOURS) {
    const at = issue + step * HOUR;
    const hours = world.hours(at, 0, STEP_HOURS, cell);
    steps[`h${step}`] =
      at < end ? String(Math.max(...hours.map((hour) => hour.uvIndex))) : '';
  }
  return steps;
};

export const uv: Feed = ({ query, now, publishedBy, world, country }) => {
  const date = query.get('time') ?? '';
  const issue = instantOf(`${date}00`);
  if (issue === null) return NO_DATA;
  if (now - issue > DAY) return outOfReach('99', 1);
  if (koreaHour(issue) % STEP_HOURS !== 0) return NO_DATA;
  if (issue + READY_AFTER > publishedBy) return NO_DATA;

  const areaNo = query.get('areaNo');
  const areas = [...country.uvAreas.values()].filter(
    ({ code }) => areaNo === '' || areaNo === code
  );
  if (areas.length === 0) return NO_DATA;

  // Many areas share a cell.
  const byCell = new Map<string, Row>();
  return listingOf(areas, (area) => {
    const cell = `${area.gridX},${area.gridY}`;
    const steps = byCell.get(cell) ?? stepsOf(world, issue, area);
    byCell.set(cell, steps);
    return { code: 'A07_2', areaNo: area.code, date, ...steps };
  });
};
