// Through the app, the server and the stand-in. All weather is made up.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE } from '@weather-prep/core';

import { korea, openApp } from './support/openApp.ts';

const START = korea('2027-05-12 07:20');

/** Each of these items rests on another source, and is needed every day. */
const ITEMS = ['umbrella', 'sunscreen', 'mask'];
const scenario = {
  base: 'fine',
  spells: [{ weather: { popPct: 70, precipMm: 2, uvIndex: 5, pm25: 40 } }],
};

/** The source, the banner's name for it, and the item that goes with it. */
const OUTAGES = [
  ['forecast', 'the forecast', null], // The phone keeps yesterday's.
  ['lifeIndex', 'UV', 'sunscreen'],
  ['air', 'dust readings', 'mask'],
  ['warnings', 'weather warnings', null],
];

test('each source fails alone, then all together, and the open app heals by itself in a few requests', async (t) => {
  const app = await openApp({ scenario, at: START });
  t.after(app.close);
  await app.chooseRegion();
  await app.byId('summary').waitFor();

  const banner = app.byId('source-banner').or(app.byId('offline-banner'));
  const expectItems = async (lost = null) => {
    for (const item of ITEMS) {
      const text = await app.byId(`item-${item}`).innerText();
      assert.match(text, item === lost ? /Can't tell/ : /Needed/, item);
    }
  };
  // A day later, so that the server has no valid copy left to hide the failure.
  let day = START;
  const failNextDay = async (source, bannerText) => {
    app.requests.length = 0;
    app.standin.fail(source, 'server-error');
    await app.clock.moveTo((day += DAY));
    await banner.getByText(bannerText).waitFor();
  };
  const recover = async (source, minutes) => {
    app.standin.fail(source, null);
    await app.clock.advance(minutes * MINUTE);
    await banner.waitFor({ state: 'hidden' });
    await expectItems();
    assert.equal(await app.page.getByText(/Expired/).count(), 0);
  };

  for (const [source, name, lost] of OUTAGES) {
    await failNextDay(source, `Couldn't get ${name} this time`);
    await expectItems(lost);
    await recover(source, 2);
    assert.equal(app.requests.length, 2, source);
  }

  await failNextDay('all', /Showing data from .*can't reach the weather/);
  assert.match(await app.byId('item-umbrella').innerText(), /Needed/);
  await app.page
    .getByText(/Expired/)
    .first()
    .waitFor();
  const idle = app.byId('refresh').and(app.page.locator('[aria-busy=false]'));
  for (let minute = 0; minute < 20; minute += 1) {
    await app.clock.advance(MINUTE);
    await idle.waitFor();
  }
  await recover('all', 16);
  // The first failure, retries after 1, 2 and 5 minutes, and the one that heals.
  assert.equal(app.requests.length, 5);
  assert.deepEqual(app.errors, []);
});
