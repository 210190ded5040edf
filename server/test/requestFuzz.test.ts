import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { ENGINES } from './support/databases.ts';
import { at, dump, prefs, startRig } from './support/rig.ts';

const installId = '3f2b8c1e-7a4d-4e9b-8c55-0d1f6a2b9e77';
const event = { name: 'app_opened', at: '2027-07-12T05:00:00+09:00' };
const goodPrefs = prefs({
  installId,
  summary: true,
  pushToken: 't',
  locale: 'en',
});

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    ...[
      undefined,
      '',
      true,
      false,
      1e308,
      '\u0000',
      '\ud800',
      "'; drop table installs; --",
    ],
    ...['23:59', '07:00\n', '０７:００', '0000000000', '5011000000'],
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999+14:00'],
    ...['2027-07-12T05:00:00+09', '2027-13-01T00:00:00Z', 'x'.repeat(5000)]
  )
);

const withOddField = (good) =>
  fc
    .tuple(
      fc.constantFrom(...Object.keys(good), '__proto__', 'extra'),
      oddValue
    )
    .map(([key, value]) => ({ ...good, [key]: value }));

const damaged = (good) => {
  const bytes = Buffer.from(JSON.stringify(good));
  const position = fc.nat(bytes.length - 1);
  return fc.oneof(
    position.map((end) => bytes.subarray(0, end)),
    fc
      .tuple(position, fc.nat(255))
      .map(([index, byte]) =>
        bytes.map((old, i) => (i === index ? byte : old))
      ),
    fc.constant('['.repeat(30_000) + ']'.repeat(30_000)),
    fc.uint8Array(),
    fc.json()
  );
};

const requestsTo = (method, path, good, ...more) =>
  fc.tuple(
    fc.constant(method),
    fc.constant(path),
    fc.oneof(
      { arbitrary: withOddField(good), weight: 2 },
      damaged(good),
      ...more
    )
  );

const requests = fc.oneof(
  requestsTo('PUT', `/installs/${installId}/alert-prefs`, goodPrefs),
  requestsTo('POST', '/stats/deletion', { installId }),
  requestsTo(
    'POST',
    '/stats/events',
    { installId, events: [event] },
    withOddField(event).map((odd) => ({ installId, events: [event, odd] }))
  ),
  fc
    .tuple(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary' }))
    .map(([id, after]) => [
      'GET',
      `/installs/${encodeURIComponent(id) || installId}/alerts?after=${encodeURIComponent(after)}`,
    ])
);

for (const engine of ENGINES) {
  test(`a mutated request on ${engine} is accepted, or refused with nothing changed`, async (t) => {
    const rig = await startRig(t, { engine, start: at('01:00') });
    const stored = async () =>
      (await dump(rig.db)).filter((row) => /^(installs|stats)/.test(row));
    const statuses = new Set();
    let before = [];

    await fc.assert(
      fc.asyncProperty(requests, async (request) => {
        const { status, body } = await rig.send(...request);
        const after = await stored();
        statuses.add(status);
        if (status >= 300) {
          assert.ok(status < 500, body.detail);
          assert.equal(body.status, status);
          assert.deepEqual(after, before);
        }
        before = after;
      }),
      { seed: 4, numRuns: 400 }
    );
    assert.ok(statuses.has(204) && statuses.has(400));

    await rig.goTo(at('07:00'));
    assert.doesNotMatch(rig.logLines.join(), /"level":50/);
  });
}
