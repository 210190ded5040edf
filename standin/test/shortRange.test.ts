import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HAEUNDAE, issue, korea, standinAt } from './support/ask.ts';

for (const [time, count, hasMin, hasMax] of [
  ['0200', 944, true, true],
  ['0500', 907, false, true],
  ['0800', 871, false, true],
  ['1100', 835, false, true],
  ['1400', 798, false, false],
  ['1700', 1052, false, false],
  ['2000', 1016, false, false],
  ['2300', 980, false, false],
]) {
  test(`the ${time} issue has KMA's ${count} rows and its extremes for today`, async () => {
    const standin = standinAt('2027-05-12 23:30');
    const rows = await standin.rows('getVilageFcst', issue(`20270512${time}`));
    const hasToday = (category) =>
      rows.some(
        (row) => row.fcstDate === '20270512' && row.category === category
      );
    assert.equal(rows.length, count);
    assert.deepEqual([hasToday('TMN'), hasToday('TMX')], [hasMin, hasMax]);
  });
}

test('an issue is out ten minutes after its time and kept for two more days', async () => {
  const standin = standinAt('2027-01-01 02:09');
  const codeFor = (digits) => standin.code('getVilageFcst', issue(digits));
  assert.equal(await codeFor('202701010200'), '03');
  assert.equal(await codeFor('202612312200'), '03');
  assert.equal(await codeFor('202612300200'), '00');
  assert.equal(await codeFor('202612292300'), '10');
  standin.moveTo('2027-01-01 02:10');
  assert.equal(await codeFor('202701010200'), '00');
});

test('an evening issue writes rain as text, then millimetres, then a code', async () => {
  const slots = await standinAt('2027-05-12 17:30', {
    spells: [{ weather: { precipMm: 4, windMs: 10 } }],
  }).slots('202705121700');
  assert.deepEqual(
    ['202705150000', '202705150100', '202705160000', '202705160300'].map(
      (time) => [slots[time].PCP, slots[time].SNO, slots[time].WSD]
    ),
    [
      ['4.0mm', '적설없음', '10'],
      ['4', '0', '10'],
      ['4', '0', '10'],
      ['2', '0', '3'],
    ]
  );
});

for (const [precipMm, PCP, SNO] of [
  [0, '강수없음', '적설없음'],
  [0.4, '1mm 미만', '0.5cm 미만'],
  [1.2, '1.2mm', '1.2cm'],
  [30, '30.0~50.0mm', '5.0cm 이상'],
  [50, '50.0mm 이상', '5.0cm 이상'],
]) {
  test(`${precipMm} mm below freezing reads ${PCP} and ${SNO}`, async () => {
    const slots = await standinAt('2027-01-12 08:30', {
      spells: [{ weather: { precipMm, tempC: -3 } }],
    }).slots('202701120800');
    const slot = slots['202701120900'];
    assert.deepEqual([slot.PCP, slot.SNO], [PCP, SNO]);
  });
}

test('a spell reaches only its own hours and cells', async () => {
  const standin = standinAt('2027-05-12 08:30', {
    spells: [
      {
        from: korea('2027-05-12 10:00'),
        until: korea('2027-05-12 12:00'),
        where: [HAEUNDAE],
        weather: { popPct: 90 },
      },
    ],
  });
  const wetHours = async (region?) =>
    Object.entries(await standin.slots('202705120800', region))
      .filter(([, slot]) => slot.POP === '90')
      .map(([time]) => time);
  assert.deepEqual(await wetHours(HAEUNDAE), ['202705121000', '202705121100']);
  assert.deepEqual(await wetHours(), []);
});
