import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { BACKEND_URL } from '@config/backend';
import { formatTemp } from '@weather-prep/core';

import { showOnWidgets } from '../src/widgets/homeScreen.android';
import { mockLauncher } from './support/launcher';
import { setLanguage } from './support/phone';
import { GANGNAM, placeWithCode } from './support/places';

const NOW = Date.parse('2027-05-12T07:10:00+09:00');
const realFetch = fetch;
let backend;
let exited;
let url;

beforeAll(async () => {
  backend = fork(
    join(__dirname, 'support/serveBackend.mts'),
    ['afternoon-rain', String(NOW)],
    { execArgv: ['--import', 'tsx'] }
  );
  exited = once(backend, 'exit');
  [url] = await Promise.race([once(backend, 'message'), exited]);
  if (!backend.connected) throw new Error('The backend did not start.');
  globalThis.fetch = (address, init) =>
    realFetch(address.replace(BACKEND_URL, url), init);
  setLanguage('en');
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

afterAll(async () => {
  if (backend.connected) backend.disconnect();
  await exited;
});

test('a medium widget, once added and refreshed, shows the temperature, feels-like and needed items', async () => {
  const launcher = mockLauncher();
  await showOnWidgets('en', { place: placeWithCode(GANGNAM), bundle: null });

  await launcher.update('MediumWidget', 'WIDGET_ADDED');

  const { current } = await (
    await realFetch(`${url}/forecast?regionCode=${GANGNAM}`)
  ).json();
  expect(current.tempC).toEqual(expect.any(Number));
  expect(launcher.wordsOn('MediumWidget')).toEqual(
    expect.arrayContaining([
      formatTemp(current.tempC),
      `Feels like ${formatTemp(current.feelsC)}`,
      'Umbrella',
      'As of 07:10',
    ])
  );
});
