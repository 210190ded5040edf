import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createRegionAtlas,
  findRegion,
  placeOf,
  uvAreaCodes,
} from '../src/regions/index.ts';
import { base, withNeighbourhoods } from './support/regionAtlases.ts';

const namesOf = (regions) => regions.map((region) => region.name);

test('a district code works with whichever table is active', () => {
  const { name, parentName, nameEn, gridX, airStation } =
    findRegion('1168000000');
  assert.deepEqual(
    [name, parentName, nameEn, gridX, airStation],
    ['강남구', '서울특별시', 'Gangnam-gu', 61, '']
  );
});

test('the table is not read until it is asked for', () => {
  const untouchable = new Proxy(
    {},
    { get: () => assert.fail('read too early') }
  );
  const atlas = createRegionAtlas(untouchable);
  assert.deepEqual(atlas.searchRegions(''), []);
  assert.throws(() => atlas.findRegion('1168000000'), /read too early/);
});

test('only the exact spelling of a code is found', () => {
  for (const code of [
    '',
    ' 1168000000',
    '1168000000.0',
    '1.168e9',
    '11680',
    '__proto__',
  ]) {
    assert.equal(base.findRegion(code), undefined, code);
    assert.equal(base.resolveRegion(code), undefined, code);
  }
});

test('a neighbourhood that the table lacks resolves to its district', () => {
  assert.equal(base.findRegion('1168000200'), undefined);
  assert.equal(base.resolveRegion('1168000200').code, '1168000000');
  assert.equal(withNeighbourhoods.resolveRegion('1168000200').name, '역삼1동');
});

test('an unknown district never resolves to its province', () => {
  for (const code of ['1199900000', '1100012345', '9999999999']) {
    assert.equal(base.resolveRegion(code), undefined, code);
  }
});

test('renumbered districts resolve, and divided ones are not guessed', () => {
  const nameFor = (code) => base.resolveRegion(code)?.name;
  assert.equal(nameFor('4211000000'), '춘천시');
  assert.equal(nameFor('4511151000'), '전주시 완산구');
  assert.equal(nameFor('4772000000'), '군위군');
  assert.equal(nameFor('2914000000'), '광주 서구');
  assert.equal(nameFor('4623000000'), '광양시');
  assert.equal(nameFor('4159000000'), undefined);
});

test('the tree runs from provinces through districts to neighbourhoods', () => {
  assert.equal(base.childrenOf(null).length, 16);
  assert.equal(withNeighbourhoods.childrenOf('1100000000').length, 25);
  assert.deepEqual(namesOf(withNeighbourhoods.childrenOf('1168000000')), [
    '신사동',
    '역삼1동',
    '역삼2동',
  ]);
  assert.deepEqual(withNeighbourhoods.childrenOf('1168000200'), []);
  assert.deepEqual(base.childrenOf('1168000000'), []);
  assert.deepEqual(base.childrenOf('nowhere'), []);
});

test('a region has children exactly when the tree lists some', () => {
  for (const { code } of withNeighbourhoods.allRegions()) {
    assert.equal(
      withNeighbourhoods.hasChildren(code),
      withNeighbourhoods.childrenOf(code).length > 0,
      code
    );
  }
});

test('Sejong has no district level', () => {
  const [town, ...others] = withNeighbourhoods.childrenOf('3600000000');
  assert.deepEqual(others, []);
  assert.deepEqual(
    [town.name, town.parentName],
    ['조치원읍', '세종특별자치시']
  );
  assert.deepEqual(base.childrenOf('3600000000'), []);
});

test('a place has a short name, and a parent that tells it from its namesakes', () => {
  const wordsFor = (code) => {
    const { name, parent } = placeOf(withNeighbourhoods.findRegion(code));
    return [name.ko, parent.ko, name.en, parent.en].join(' | ');
  };
  assert.equal(wordsFor('1168000000'), '강남구 | 서울 | Gangnam-gu | Seoul');
  assert.equal(
    wordsFor('1168000200'),
    '역삼1동 | 서울 강남구 | Yeoksam 1-dong | Gangnam-gu, Seoul'
  );
  assert.equal(
    wordsFor('4111100000'),
    '수원시 장안구 | 경기 | Jangan-gu | Suwon-si, Gyeonggi-do'
  );
  assert.equal(wordsFor('1100000000'), '서울 |  | Seoul | ');
  assert.equal(wordsFor('3611000000'), '세종 |  | Sejong | ');
});

test('UV codes widen to the province, then repeat under the codes before the merger', () => {
  assert.deepEqual(uvAreaCodes({ code: '1168000000' }), [
    '1168000000',
    '1100000000',
  ]);
  assert.deepEqual(uvAreaCodes({ code: '1224051000' }), [
    '1224051000',
    '1224000000',
    '1200000000',
    '2914051000',
    '2914000000',
    '2900000000',
  ]);
});
