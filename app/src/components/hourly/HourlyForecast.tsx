import { DayBar } from '@components/forecast/DayBar';
import { hoursFrom, koreaHour, startOfHour } from '@weather-prep/core';
import type { ForecastBundle, Instant } from '@weather-prep/core';
import { Fragment, useMemo } from 'react';
import type { ReactElement } from 'react';

import { HourlyChart } from './HourlyChart';
import { ColumnTitles, HourRow, useFitsTable } from './HourRow';

const HOURS_SHOWN = 24;

export const HourlyForecast = ({
  bundle,
  now,
}: {
  bundle: ForecastBundle;
  now: Instant;
}): ReactElement => {
  const fitsTable = useFitsTable();
  const thisHour = startOfHour(now);
  const hours = useMemo(
    () => hoursFrom(bundle, thisHour, HOURS_SHOWN),
    [bundle, thisHour]
  );

  return (
    <>
      <HourlyChart hours={hours} />
      {hours.map((hour, index) => {
        const startsDay = index === 0 || koreaHour(Date.parse(hour.time)) === 0;
        return (
          <Fragment key={hour.time}>
            {startsDay && (
              <DayBar day={index === 0 ? 'today' : 'tomorrow'} now={now} />
            )}
            {startsDay && fitsTable && <ColumnTitles />}
            <HourRow hour={hour} index={index} />
          </Fragment>
        );
      })}
    </>
  );
};
