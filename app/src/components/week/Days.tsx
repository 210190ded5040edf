import type { OpenEvidence } from '@components/forecast/VerdictRow';
import { selectWeekVerdicts } from '@store/checklist';
import { useAppSelector } from '@store/hooks';
import { activeWarnings, weekFrom } from '@weather-prep/core';
import type { ForecastBundle, Instant, KoreaDate } from '@weather-prep/core';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { ColumnHeadings } from './ColumnHeadings';
import { DayRow } from './DayRow';

interface Props {
  bundle: ForecastBundle;
  now: Instant;
  onOpen: OpenEvidence;
}

export const Days = ({ bundle, now, onOpen }: Props): ReactElement => {
  const verdicts = useAppSelector(selectWeekVerdicts);
  const [openDate, setOpenDate] = useState<KoreaDate | null>(null);
  const days = weekFrom(bundle, now);
  const temperatures = days
    .flatMap(({ minC, maxC }) => [minC, maxC])
    .filter((value) => value !== null);

  return (
    <>
      <ColumnHeadings />
      {days.map((day, index) => (
        <DayRow
          key={day.date}
          index={index}
          day={day}
          verdicts={verdicts[index] ?? []}
          warnings={index === 0 ? activeWarnings(bundle, now) : []}
          scale={[Math.min(...temperatures), Math.max(...temperatures)]}
          isOpen={day.date === openDate}
          onToggle={() => setOpenDate(day.date === openDate ? null : day.date)}
          onOpen={onOpen}
        />
      ))}
    </>
  );
};
