import { layOutChart } from '@components/hourly/chartLayout';
import fc from 'fast-check';

const PLOT = { columnWidth: 10, top: 20, bottom: 100 };
const hoursOf = (values) => values.map((tempC) => ({ tempC, feelsC: tempC }));

test('the line breaks at a missing hour, and never dips to zero there', () => {
  const { pathOf } = layOutChart(hoursOf([10, 18, null, 14, 14]), PLOT);
  expect(pathOf('tempC')).toBe('M5 100.0L15 20.0M35 60.0L45 60.0');
});

test('a swing of one degree stays small', () => {
  const { yOf } = layOutChart(hoursOf([10, 11]), PLOT);
  expect(yOf(10) - yOf(11)).toBe(10);
});

test('every value lies inside the plot', () => {
  const celsius = fc.option(
    fc.integer({ min: -450, max: 500 }).map((n) => n / 10)
  );
  const hour = fc.record({ tempC: celsius, feelsC: celsius });
  fc.assert(
    fc.property(fc.array(hour, { maxLength: 24 }), (hours) => {
      const { yOf } = layOutChart(hours, PLOT);
      return hours
        .flatMap(Object.values)
        .filter((value) => value !== null)
        .map((value) => Math.round(yOf(value)))
        .every((y) => y >= PLOT.top && y <= PLOT.bottom);
    }),
    { seed: 24 }
  );
});
