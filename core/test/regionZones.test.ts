import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isKnownWarningArea } from '../src/regions/index.ts';
import { districtZones } from '../src/regions/zones/districts.ts';
import { WARNING_SPLITS } from '../src/regions/zones/neighbourhoods.ts';
import { zonesOf } from '../src/regions/zones/zones.ts';
import { base } from './support/regionAtlases.ts';

test('every region has well-formed zones', () => {
  for (const region of base.allRegions()) {
    assert.match(region.midTempZone, /^[12]1[A-H]\d{5}$/);
    assert.match(region.midLandZone, /^11[B-H][012]0000$/);
    assert.ok(region.warningAreas.includes('L1000000'), region.name);
    assert.ok(region.warningAreas.every(isKnownWarningArea), region.name);
  }
  assert.equal(
    new Set(base.allRegions().map((region) => region.dustZone)).size,
    19
  );
});

test('namesakes keep their own zones', () => {
  assert.equal(base.findRegion('5182000000').dustZone, '영동');
  assert.equal(base.findRegion('4882000000').dustZone, '경남');
  assert.equal(base.findRegion('4374000000').dustZone, '충북');
  assert.equal(base.findRegion('4161000000').midTempZone, '11B20702');
  assert.equal(base.findRegion('1224000000').midTempZone, '11F20501');
});

test('a warning area hangs under its real parent, not the one its digits suggest', () => {
  assert.deepEqual(base.findRegion('2635000000').warningAreas, [
    'L1082500',
    'L1150000',
    'L1000000',
  ]);
});

test('a mountain warning reaches the mountain villages and the district, but not the coast', () => {
  const hasMountainArea = (code, name) =>
    zonesOf(code, name).warningAreas.includes('L1022520');
  assert.equal(hasMountainArea('5115000100', '왕산면'), true);
  assert.equal(hasMountainArea('5115000000', '강릉시'), true);
  assert.equal(hasMountainArea('5115000200', '경포동'), false);
});

test('a 면 that becomes an 읍 keeps its zones', () => {
  assert.deepEqual(
    zonesOf('5176000100', '대관령읍'),
    zonesOf('5176038000', '대관령면')
  );
  assert.equal(zonesOf('5176000100', '대관령읍').midTempZone, '11D20201');
});

test('the areas of a split district are exactly those of its parts', () => {
  for (const [district, [usual, elsewhere]] of Object.entries(WARNING_SPLITS)) {
    const ofParts = [usual, ...Object.keys(elsewhere)].join(' ').split(' ');
    const [, , ofDistrict] = districtZones().get(district);
    assert.deepEqual(
      new Set(ofParts),
      new Set(ofDistrict.split(' ')),
      district
    );
  }
});

test('a province takes the warnings of the whole city of its seat', () => {
  const leavesOf = (code) =>
    base
      .findRegion(code)
      .warningAreas.filter((area) => !area.endsWith('0000'))
      .sort();
  assert.deepEqual(leavesOf('1100000000'), [
    'L1100100',
    'L1100200',
    'L1100300',
    'L1100400',
  ]);
  assert.deepEqual(leavesOf('4100000000'), ['L1011900']);
});

test('areas where no neighbourhood lies are known, but new ones and the sea are not', () => {
  assert.equal(isKnownWarningArea('L1090500'), true);
  assert.equal(isKnownWarningArea('L1100110'), false);
  assert.equal(isKnownWarningArea('S1131100'), false);
});
