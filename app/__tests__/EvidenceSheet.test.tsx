import { plotOf, shareOf } from '@components/evidence/plot';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  AIR_DOWN,
  at,
  bundleAt,
  verdictOf,
} from '../../core/test/support/bundles.ts';
import { hang } from './support/backend';
import { pass } from './support/phone';
import { press } from './support/renderApp';
import { byId, launchWith, says } from './support/weather';

test('"Can\'t tell" has Evidence too, and draws no chart of nothing', async () => {
  await launchWith('06:50', AIR_DOWN);
  await press('item-mask');
  says('evidence', "We can't tell whether you need a mask.");
  says('evidence', 'No data, needed from 36 µg/m³');
  expect(screen.queryByTestId('evidence-chart')).toBeNull();
});

test('it ticks the item, and closes with Back', async () => {
  await launchWith('06:50');
  await press('item-water');
  await press('evidence-pack');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await pass();
  expect(screen.queryByTestId('evidence')).toBeNull();
  expect(byId('pack-water')).toBeChecked();
});

test('"Expired" appears by itself and starts a refresh', async () => {
  const { backend } = await launchWith('06:50');
  await press('item-umbrella');
  backend.forecast = hang;
  await pass(at('08:00') - Date.now());
  expect(byId('evidence')).not.toHaveTextContent(/Expired/);
  const asked = backend.forecasts().length;
  await pass(1500);
  says('evidence', 'Expired');
  expect(backend.forecasts()).toHaveLength(asked + 1);
});

describe('the chart', () => {
  const now = at('12:10');
  const plot = (item, changes) =>
    plotOf(verdictOf(item, bundleAt(now, changes), now));
  const crossing = ({ marks }) =>
    marks.filter(({ crosses }) => crosses).map((mark) => mark.at);

  test('covers the window, marks the hours that cross and leaves gaps empty', () => {
    const rain = plot('umbrella', {
      current: { sky: 'rain' },
      hours: { 15: { popPct: 70 }, 16: { popPct: 40 }, 20: { popPct: null } },
    });
    expect([rain.line, rain.marks.length, rain.marks[8].value]).toEqual([
      60,
      12,
      null,
    ]);
    expect(crossing(rain)).toEqual([at('15:00')]);
  });

  test("shows the day's official high where that decided", () => {
    expect(
      crossing(
        plot('water', { everyHour: { tempC: 29 }, days: { 0: { maxC: 31 } } })
      )
    ).toEqual([at('15:00')]);
  });

  test("draws a swing's line above the low", () => {
    const swing = plot('outer', {
      hours: { 14: { tempC: 24 }, 23: { tempC: 13 } },
    });
    expect([swing.line, crossing(swing)]).toEqual([23, [at('14:00')]]);
  });

  test('leaves room under a low for its label', () => {
    const cold = plot('outer', { hours: { 20: { feelsC: -17 } } });
    expect(shareOf(cold, -17)).toBeGreaterThan(0.25);
  });

  test('invents no hours for dust', () => {
    expect(plot('mask', { hours: { 15: { airGrade: 3 } } }).marks).toEqual([]);
  });
});
