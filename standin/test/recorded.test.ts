import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { issue, standinAt } from './support/ask.ts';

const RECORDED = new URL(
  '../../../shared/providers/recorded/',
  import.meta.url
);
const skip = !existsSync(RECORDED) && 'the recorded replies are not here';
const recordedText = (file) => readFileSync(new URL(file, RECORDED), 'utf8');
const recorded = (file) => JSON.parse(recordedText(file));

/** Every path in a reply with each JSON type that it takes. */
const shapeOf = (value, path = '', shape = new Set()) => {
  if (Array.isArray(value)) {
    for (const item of value) shapeOf(item, `${path}[]`, shape);
  } else if (value !== null && typeof value === 'object') {
    for (const key in value) shapeOf(value[key], `${path}.${key}`, shape);
  } else {
    shape.add(`${path}: ${value === null ? 'null' : typeof value}`);
  }
  return shape;
};
const pathsOf = (shape) =>
  [...new Set([...shape].map((entry) => entry.split(':')[0]))].sort();

const HEAT = ['2026-10-04 19:00', 'heat-wave'];
const land = (tmFc, regId = '11B00000') => ({ regId, tmFc });
const city = (tmFc) => ({ regId: '11B10101', tmFc });

for (const [file, params] of [
  ['getUltraSrtNcst/seoul-20261001-1700.json', issue('202610041700')],
  [
    'getVilageFcst/seoul-20261001-2300-bare-numbers.json',
    issue('202610032300'),
  ],
  ['getMidLandFcst/seoul-20261004-0600.json', land('202610040600')],
  ['getMidLandFcst/seoul-20261004-1800-no-day4.json', land('202610041800')],
  ['getMidTa/seoul-20261004-0600.json', city('202610040600')],
  ['getMidTa/seoul-20261004-1800-no-day4.json', city('202610041800')],
  [
    'getUVIdxV5/all-areas-20260926-12-first-3.json',
    { areaNo: '', time: '2026100412' },
  ],
  [
    'getPwnCd/summer-2026-heat-rain-allend-excerpt.json',
    { fromTmFc: '20261001' },
  ],
  [
    'getCtprvnRltmMesureDnsty/nationwide-20230717-2300-dashes-nulls.json',
    { sidoName: '전국', ver: '1.0' },
  ],
  [
    'getMinuDustFrcstDspth/20240129-all-four-issues-bad-days.json',
    { searchDate: '2026-10-04' },
  ],
  ['getMsrstnList/2024-02-lat-in-dmx.json', {}],
]) {
  test(`has the fields and types of ${file}`, { skip }, async () => {
    const real = recorded(file);
    const made = await standinAt(...HEAT).reply(file.split('/')[0], params);
    const [realShape, madeShape] = [real, made].map((reply) => shapeOf(reply));
    assert.deepEqual(made.response.header, real.response.header);
    assert.deepEqual(pathsOf(madeShape), pathsOf(realShape));
    assert.deepEqual(
      [...madeShape].filter((entry) => !realShape.has(entry)),
      []
    );
  });
}

for (const [file, now, base] of [
  ['seoul-20261001-2300-bare-numbers.json', '2026-10-01 23:30', '202610012300'],
  [
    'gangneung-20260826-0500-warm-rain-later.json',
    '2026-08-26 05:30',
    '202608260500',
  ],
]) {
  test(
    `has the slots, row order and dialects of ${file}`,
    { skip },
    async () => {
      const layoutOf = (rows) =>
        rows.map((row) =>
          [
            row.fcstDate,
            row.fcstTime,
            row.category,
            Number.isNaN(Number(row.fcstValue)),
          ].join()
        );
      assert.deepEqual(
        layoutOf(await standinAt(now).rows('getVilageFcst', issue(base))),
        layoutOf(recorded(`getVilageFcst/${file}`).response.body.items.item)
      );
    }
  );
}

for (const [file, operation, params] of [
  [
    'getUltraSrtNcst/open-sea-missing-values.json',
    'getUltraSrtNcst',
    { ...issue('202610020100'), nx: 1, ny: 1, numOfRows: 1000 },
  ],
  [
    'getMidLandFcst/wrong-regid-all-zero.json',
    'getMidLandFcst',
    { ...land('202610020600', '11D20301'), numOfRows: 10 },
  ],
  ['errors/kma-03-no-data.json', 'getVilageFcst', issue('202610022300')],
  [
    'errors/kma-10-observation-older-than-a-day.json',
    'getUltraSrtNcst',
    issue('202610010100'),
  ],
  [
    'errors/kma-10-forecast-older-than-3-days.json',
    'getVilageFcst',
    issue('202609280200'),
  ],
  [
    'errors/gateway-http403-key-not-registered.json',
    'getPwnCd',
    { serviceKey: 'other' },
  ],
]) {
  test(`equals ${file}`, { skip }, async () => {
    assert.deepEqual(
      await standinAt('2026-10-02 07:00').reply(operation, params),
      recorded(file)
    );
  });
}

for (const [file, failure] of [
  ['errors/gateway-http500-unexpected.txt', 'server-error'],
  ['errors/gateway-http502-forwarding.txt', 'bad-gateway'],
]) {
  test(`equals ${file}`, { skip }, async () => {
    const standin = standinAt(...HEAT);
    standin.fail('all', failure);
    assert.equal(
      await (await standin.get('getPwnCd')).text(),
      recordedText(file)
    );
  });
}
