import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from './support/openApp.ts';

const openHourly = async (t, options) => {
  const app = await openApp(options);
  t.after(app.close);
  await app.chooseRegion();
  await app.byId('tab-hourly').click();
  await app.byId('hour-row-0').waitFor();
  return app;
};

test("Hourly shows 24 hours in Korea's time on any phone, opens one, and moves on", async (t) => {
  const app = await openHourly(t, {
    scenario: 'afternoon-rain',
    at: '2027-05-12 06:50',
    timeZone: 'America/Los_Angeles',
  });
  const rows = await app.page.getByTestId(/^hour-row-/).allInnerTexts();
  assert.equal(rows.length, 24);
  assert.match(rows[9], /^15:00[^]*70%/);
  assert.match(rows[23], /^05:00/);
  assert.doesNotMatch(rows.join(), /–/);
  await app.page.getByText('Gangnam-gu · KST').waitFor();

  await app.byId('hour-row-9').click();
  assert.match(
    await app.byId('hour-details-9').innerText(),
    /Rain[^]*Feels like[^]*70%[^]*2 mm/
  );

  await app.clock.moveTo('2027-05-12 07:00');
  await app.byId('hour-details-8').waitFor();
  assert.match(await app.byId('hour-row-23').innerText(), /^06:00/);
  assert.deepEqual(app.errors, []);
});

test('the chart scrolls to its last hour', async (t) => {
  const app = await openHourly(t, { at: '2027-05-12 06:50' });
  const last = app.byId('hourly-chart').getByText('05:00');
  await last.scrollIntoViewIfNeeded();
  const { x, width } = await last.boundingBox();
  assert.ok(x > 0 && x + width <= app.page.viewportSize().width);
});
