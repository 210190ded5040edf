import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CELLS, forecastRig, GANGNAM, stampOf } from './support/forecastRig.ts';

const kmaCalls = (standin) => standin.calls() - standin.calls('air');

test('calls depend on cells and issues, not on users', async (t) => {
  const callsFor = async (users) => {
    const rig = await forecastRig(t, {
      at: '2026-07-15 04:00',
      regions: [GANGNAM],
    });
    for (let step = 0; step < 12; step += 1, rig.advance(15)) {
      await Promise.all(Array.from({ length: users }, () => rig.bundle()));
    }
    return rig.standin.calls();
  };
  assert.equal(await callsFor(100), await callsFor(1));
});

test('nationwide feeds are read once for everybody', async (t) => {
  const regions = CELLS.slice(0, 10);
  const rig = await forecastRig(t, { at: '2026-07-15 09:40', regions });
  await Promise.all(regions.map((region) => rig.bundle(region)));
  assert.deepEqual(
    ['lifeIndex', 'warnings', 'air'].map((source) => rig.standin.calls(source)),
    [1, 1, 3]
  );
});

test('walking through region codes all day darkens no place in use and no subscriber', async (t) => {
  const quota = 1000;
  const [inUse, [subscribed, lateSubscriber], walked] = [
    CELLS.slice(0, 6),
    CELLS.slice(6, 8),
    CELLS.slice(8, 48),
  ];
  const rig = await forecastRig(t, {
    at: '2026-07-15 00:15',
    quota,
    regions: CELLS.slice(0, 48),
  });
  const assertServed = async (region, caller) => {
    const bundle = await rig.service.bundleFor(region, caller);
    assert.deepEqual(
      bundle.missing,
      [],
      `${region.code} at ${bundle.hourly[0].time}`
    );
    assert.equal(
      stampOf(bundle, 'observation').issuedAt,
      bundle.hourly[0].time
    );
  };

  let refused = 0;
  for (let hour = 0; hour < 24; hour += 1) {
    const walk = () => Promise.all(walked.map((region) => rig.bundle(region)));
    if (hour > 0)
      refused += (await walk()).filter(({ missing }) =>
        missing.includes('forecast')
      ).length;
    await Promise.all(inUse.map((region) => assertServed(region, 'visitor')));
    await assertServed(subscribed, 'subscriber');
    if (hour >= 9) await assertServed(lateSubscriber, 'subscriber');
    if (hour === 6)
      assert.ok(kmaCalls(rig.standin) < quota / 2, 'not spent by morning');
    if (hour < 23) rig.advance(60);
  }

  assert.ok(refused > 0);
  assert.ok(kmaCalls(rig.standin) <= quota);
  assert.deepEqual((await rig.service.health()).quota.accounts.kma, {
    used: kmaCalls(rig.standin),
    limit: quota,
  });
});

test('a visitor who was refused holds up no subscriber, and the count restarts at Korea’s midnight', async (t) => {
  const rig = await forecastRig(t, {
    at: '2026-07-15 00:15',
    quota: 80,
    regions: CELLS.slice(0, 8),
  });
  for (const region of CELLS.slice(0, 6)) await rig.bundle(region);
  const [asVisitor, asSubscriber] = await Promise.all([
    rig.service.bundleFor(CELLS[7], 'visitor'),
    rig.service.recentObservations(CELLS[7]),
  ]);
  assert.deepEqual(asVisitor.missing, ['forecast']);
  assert.notEqual(asSubscriber.latest, null);

  rig.setTime('2026-07-16 00:00');
  assert.deepEqual((await rig.bundle(CELLS[6])).missing, []);
  assert.equal((await rig.service.health()).quota.date, '2026-07-16');
});
