import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GANGNAM, openApp } from './support/openApp.ts';

const HAEUNDAE_BEACH = { latitude: 35.16312, longitude: 129.16359 };
const TOKYO = { latitude: 35.68, longitude: 139.77 };

const open = async (t, options = {}) => {
  const app = await openApp(options);
  t.after(app.close);
  return app;
};
const standingAt = (geolocation) => ({
  browser: { geolocation, permissions: ['geolocation'] },
});
const shows = (app, text) =>
  app.page.getByText(text).filter({ visible: true }).first().waitFor();

for (const at of ['2027-05-12 06:50', '2027-05-12 21:30']) {
  test(`check 1 at ${at}: deny location, pick a region, and every tile is filled`, async (t) => {
    // A browser that has been granted no permission refuses the prompt.
    const app = await open(t, { at, browser: { permissions: [] } });
    await app.page
      .getByRole('button', { name: 'Use current location' })
      .click();
    await shows(app, 'Location access is off');
    await app.chooseRegion();

    await shows(app, 'Gangnam-gu');
    for (const tile of ['humidity', 'wind', 'uv', 'pm10', 'pm25']) {
      const text = await app.byId(`tile-${tile}`).innerText();
      assert.doesNotMatch(text, /–/);
      assert.match(text.replace(/PM(10|2\.5)/, ''), /\d/);
    }
    assert.deepEqual(
      app.requests.map(({ method, path }) => `${method} ${path}`),
      [`GET /forecast?regionCode=${GANGNAM}`]
    );
    assert.deepEqual(app.errors, []);
  });
}

test('a granted fix shows the nearest region, and no coordinate leaves the phone', async (t) => {
  const app = await open(t, standingAt(HAEUNDAE_BEACH));
  await app.byId('use-location').click();
  await app.byId('summary').waitFor();
  await shows(app, /Haeundae-gu/);

  const answer = app.page.waitForResponse(/\/forecast/);
  await app.relaunch();
  assert.equal((await answer).status(), 304);
  await app.byId('summary').waitFor();

  assert.equal(app.requests.length, 2);
  for (const { path, body } of app.requests) {
    assert.match(path, /^\/forecast\?regionCode=26350\d{5}$/);
    assert.equal(body, null);
  }
  assert.deepEqual(app.errors, []);
});

test('a revoked permission opens the picker once, and keeps the weather', async (t) => {
  const app = await open(t, standingAt(HAEUNDAE_BEACH));
  await app.byId('use-location').click();
  await app.byId('summary').waitFor();

  await app.relaunch(() => app.page.context().clearPermissions());
  await shows(app, 'Location access is off');
  await app.byId('picker-back').click();
  await app.byId('summary').waitFor();

  const answer = app.page.waitForResponse(/\/forecast/);
  await app.relaunch();
  await answer;
  await app.byId('summary').waitFor();
  assert.equal(await app.byId('region-search').count(), 0);
});

test('a fix abroad says "Korea only", and never replaces the region', async (t) => {
  const app = await open(t, standingAt(TOKYO));
  await app.byId('use-location').click();
  await shows(app, 'Korea only');
  await app.chooseRegion();

  await app.byId('locate').click();
  await shows(app, 'Korea only');
  await shows(app, 'Gangnam-gu');
  assert.equal(app.requests.length, 1);
  assert.deepEqual(app.errors, []);
});

test('the picker finds Hangul as it is typed, browses, and remembers', async (t) => {
  const app = await open(t, { language: 'ko' });
  await app.byId('choose-region').click();
  const search = app.byId('region-search');
  for (const query of ['강ㄴ', '강나', 'ㄱㄴㄱ', '서울 강남', 'gangnam']) {
    await search.fill(query);
    await app.byId(`region-${GANGNAM}`).waitFor();
  }
  await search.fill('없는동네');
  await shows(app, '일치하는 지역이 없어요');

  await search.fill('');
  await app.byId('region-2600000000').click();
  await app.byId('region-2635000000').click();
  // Where the table has neighbourhoods, the district opens first.
  const whole = app.page.getByText('해운대구 전체');
  await whole.or(app.byId('tab-today')).waitFor();
  if (await whole.isVisible()) await whole.click();
  await app.byId('summary').waitFor();

  await app.relaunch();
  await app.byId('open-picker').click();
  await app.page.getByLabel('해운대구, 부산, 선택됨').waitFor();
  assert.deepEqual(app.errors, []);
});

test("a region picked offline shows no other region's weather, and loads once online", async (t) => {
  const app = await open(t);
  await app.chooseRegion();
  await app.byId('summary').waitFor();

  await app.setOffline(true);
  await app.byId('open-picker').click();
  await app.chooseRegion('2635000000');
  await shows(app, "Can't load weather. Retry");
  assert.equal(await app.byId('summary').count(), 0);

  await app.setOffline(false);
  await app.byId('summary').waitFor();
  await shows(app, 'Haeundae-gu');
});
