import {
  DAY,
  type Instant,
  MINUTE,
  type Region,
  startOfKoreaDay,
  summaryAlert,
  summaryId,
} from '@weather-prep/core';
import { placeOf } from '@weather-prep/core/regions';

import { ForecastUnavailableError } from '../forecast/contract.ts';
import { choseSummaryBetween, fanOut } from '../storage/fanOut.ts';
import type { AlertContext } from './context.ts';

const CATCH_UP_MINUTES = 60;

/** The next time after `now` at which one of these minutes of the day comes round. */
export const nextSummaryAt = (minutes: number[], now: Instant): Instant =>
  minutes.reduce((earliest, minute) => {
    const today = startOfKoreaDay(now) + minute * MINUTE;
    return Math.min(earliest, today > now ? today : today + DAY);
  }, Infinity);

/** Once a Korean date, to those whose time came in the last hour. It goes out even with no data. */
export const sendSummaries = async (
  context: AlertContext,
  region: Region,
  minutes: number[],
  now: Instant
): Promise<number> => {
  const midnight = startOfKoreaDay(now);
  const last = Math.floor((now - midnight) / MINUTE);
  const first = last - CATCH_UP_MINUTES;
  if (!minutes.some((minute) => minute >= first && minute <= last)) return 0;

  return fanOut(context, {
    alertId: summaryId(now),
    kind: 'summary',
    regionCode: region.code,
    audience: choseSummaryBetween(first, last),
    expiresAt: midnight + DAY,
    keepUntil: midnight + 2 * DAY,
    async compose() {
      const bundle = await context.forecast
        .bundleFor(region, 'subscriber')
        .catch((error: unknown) => {
          if (error instanceof ForecastUnavailableError) return null;
          throw error;
        });
      const { name } = placeOf(region);
      return (language) => summaryAlert(language, name[language], bundle, now);
    },
  });
};
