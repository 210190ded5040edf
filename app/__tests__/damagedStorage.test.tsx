import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectBundle } from '@store/forecast';
import { screen } from '@testing-library/react-native';
import { bundleSchema } from '@weather-prep/core';
import fc from 'fast-check';
import * as v from 'valibot';

import { at } from '../../core/test/support/bundles.ts';
import { mockBackend } from './support/backend';
import { launchStore } from './support/launchStore';
import { resetPhone, setOnline, storeSlice } from './support/phone';
import {
  GANGNAM,
  placeWithCode,
  press,
  renderApp,
  storePlace,
} from './support/renderApp';

const ODD_VALUES = [
  null,
  -999,
  1e308,
  '',
  'x'.repeat(5000),
  '2026-13-45',
  true,
];

const pathsIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value)
        .slice(0, Array.isArray(value) ? 2 : undefined)
        .flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

/** Replaces one value, anywhere inside a slice's stored text. */
const withValue = (text, pick, replacement) => {
  const fields = Object.fromEntries(
    Object.entries(JSON.parse(text)).map(([key, json]) => [
      key,
      JSON.parse(json),
    ])
  );
  const paths = pathsIn(fields).slice(1);
  const path = paths[pick % paths.length];
  const holder = path.slice(0, -1).reduce((inner, key) => inner[key], fields);
  holder[path.at(-1)] = replacement;
  return JSON.stringify(
    Object.fromEntries(
      Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)])
    )
  );
};

const oddValue = fc.oneof(fc.constantFrom(...ODD_VALUES), fc.jsonValue());
const damage = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.tuple(fc.nat(), oddValue).map(
      ([pick, value]) =>
        (text) =>
          withValue(text, pick, value)
    ),
  },
  fc.nat().map((cut) => (text) => text.slice(0, cut % text.length)),
  fc.json().map((json) => () => json)
);

let saved: Record<string, string>;

beforeAll(async () => {
  await resetPhone(at('07:10'));
  mockBackend();
  const place = placeWithCode(GANGNAM);
  const lastFix = { lat: place.lat, lon: place.lon, at: Date.now() };
  await storePlace(GANGNAM, { recents: [place], lastFix });
  await storeSlice('settings', { theme: 'dark' });
  await (await launchStore()).close();
  const keys = await AsyncStorage.getAllKeys();
  saved = await AsyncStorage.getMany(
    keys.filter((key) => key.startsWith('persist:')).sort()
  );
});

const damageSlice = async (key, spoil) => {
  await resetPhone(at('07:30'));
  await setOnline(false);
  await AsyncStorage.setMany({ ...saved, [key]: spoil(saved[key]) });
};

test('damage to one slice never reaches another, or a bundle', async () => {
  await damageSlice('persist:settings', (text) => text);
  const whole = await launchStore();
  await whole.close();
  expect(whole.select(selectBundle)).not.toBeNull();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(saved)),
      damage,
      async (key, spoil) => {
        await damageSlice(key, spoil);
        const store = await launchStore();
        await store.close();

        const state = store.getState();
        const kept = {
          'persist:settings': (s) => s.settings.theme,
          'persist:location': (s) => s.location.place,
          'persist:forecast': (s) => s.forecast.cache,
        };
        for (const [other, read] of Object.entries(kept)) {
          if (other !== key)
            expect(read(state)).toEqual(read(whole.getState()));
        }
        for (const { bundle } of state.forecast.cache) {
          expect(v.parse(bundleSchema, bundle)).toEqual(bundle);
        }
      }
    ),
    { seed: 809, numRuns: 300 }
  );
});

test('no damage crashes a screen', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        'persist:forecast',
        'persist:location',
        ...Object.keys(saved)
      ),
      damage,
      async (key, spoil) => {
        await damageSlice(key, spoil);
        const app = await renderApp();
        if (screen.queryByTestId('onboarding')) {
          expect(key).toBe('persist:location');
        } else {
          for (const tab of ['hourly', 'week', 'settings']) {
            await press(`tab-${tab}`);
          }
        }
        expect(
          screen.queryByTestId('crash', { includeHiddenElements: true })
        ).toBeNull();
        await app.close();
      }
    ),
    { seed: 809, numRuns: 15 }
  ));
