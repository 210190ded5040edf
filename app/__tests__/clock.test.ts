import { selectNow } from '@store/clock';
import { appBackgrounded, appForegrounded } from '@store/lifecycle';
import { DAY, koreaDate } from '@weather-prep/core';

import { at, bundleAt, stamp } from '../../core/test/support/bundles.ts';
import { json, mockBackend } from './support/backend';
import { launchStore } from './support/launchStore';
import { pass, resetPhone } from './support/phone';
import { storePlace } from './support/places';

const passUntil = (instant) => pass(instant - Date.now());

test("it ticks on the minute, and so at Korea's midnight", async () => {
  await resetPhone(at('23:58') + 20_000);
  const store = await launchStore();
  await passUntil(at('00:00', 1) - 1);
  expect(store.select(selectNow)).toBe(at('23:59'));
  await pass(1);
  expect(koreaDate(store.select(selectNow))).toBe('2026-10-13');
});

test('it ticks a second after a source expires', async () => {
  await resetPhone(at('08:39'));
  await storePlace();
  const validUntil = at('08:39') + 30_000;
  mockBackend().forecast = () =>
    json({
      ...bundleAt(Date.now()),
      sources: [stamp('airReading', at('07:00'), validUntil)],
    });
  const store = await launchStore();
  await passUntil(validUntil + 1000);
  expect(store.select(selectNow)).toBe(validUntil + 1000);
});

test('it rests in the background, and catches up at once on return', async () => {
  await resetPhone(at('22:00'));
  const store = await launchStore();
  store.dispatch(appBackgrounded());
  await pass(DAY);
  expect(store.select(selectNow)).toBe(at('22:00'));

  store.dispatch(appForegrounded());
  expect(store.select(selectNow)).toBe(Date.now());
});

test('a closed store leaves no timer behind', async () => {
  await resetPhone(at('22:00'));
  await (await launchStore()).close();
  await pass();
  expect(jest.getTimerCount()).toBe(0);
});
