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
    [4, 1, 3]
  );
});

for (const walker of ['visitor', 'subscriber']) {
  test(`a ${walker} who walks through region codes all day darkens no place in use`, async (t) => {
    const quota = 500;
    const regions = CELLS.slice(0, 24);
    const [inUse, alsoInUse, subscribed, lateSubscriber, ...walked] = regions;
    const rig = await forecastRig(t, {
      at: '2026-07-15 00:15',
      quota,
      regions,
    });
    const assertServed = async (region, caller) => {
      const bundle = await rig.service.bundleFor(region, caller);
      const { time } = bundle.hourly[0];
      assert.deepEqual(bundle.missing, [], `${region.code} at ${time}`);
      assert.equal(stampOf(bundle, 'observation').issuedAt, time);
    };
    const walk = () =>
      Promise.all(
        walked.map((region) => rig.service.bundleFor(region, walker))
      );

    let refused = 0;
    for (let hour = 0; hour < 24; hour += 1) {
      if (hour > 0) {
        rig.advance(60);
        refused += (await walk()).filter(({ missing }) =>
          missing.includes('forecast')
        ).length;
      }
      await assertServed(inUse, 'visitor');
      await assertServed(alsoInUse, 'visitor');
      await assertServed(subscribed, 'subscriber');
      // It has no seat, but outranks any visitor.
      if (walker === 'visitor' && hour >= 9)
        await assertServed(lateSubscriber, 'subscriber');
      if (hour === 6)
        assert.ok(kmaCalls(rig.standin) < quota * 0.55, 'not spent by morning');
    }

    assert.ok(refused > 0);
    assert.ok(kmaCalls(rig.standin) <= quota);
    assert.deepEqual((await rig.service.health()).quota.accounts.kma, {
      used: kmaCalls(rig.standin),
      limit: quota,
    });
  });
}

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
