import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesOf } from '../regions/names.ts';

const neighbourhood = (name) => namesOf('1111051500', name);

test('English names follow the Revised Romanization of place names', () => {
  const expected = {
    안양동: 'Anyang-dong',
    악양면: 'Agyang-myeon',
    덕연동: 'Deogyeon-dong',
    삼죽면: 'Samjuk-myeon',
    묵호동: 'Mukho-dong',
    압해읍: 'Aphae-eup',
    신림동: 'Sillim-dong',
    역삼1동: 'Yeoksam 1-dong',
    성수1가제1동: 'Seongsu 1-ga 1-dong',
    '금호2.3가동': 'Geumho 2/3-ga-dong',
    '화수1.화평동': 'Hwasu 1/Hwapyeong-dong',
    명동2가: 'Myeong-dong 2-ga',
    을지로3가: 'Euljiro 3-ga',
    독도: 'Dokdo',
  };
  for (const [name, en] of Object.entries(expected))
    assert.equal(neighbourhood(name).en, en);
});

test('the 제 before a number goes, unless it belongs to the name', () => {
  assert.deepEqual(
    ['창신제1동', '홍제제1동', '홍제1동', '거제2동', '면목제3.8동'].map(
      (name) => neighbourhood(name).ko
    ),
    ['창신1동', '홍제1동', '홍제1동', '거제2동', '면목3·8동']
  );
});

test('a district carries the city that has no row of its own', () => {
  assert.deepEqual(namesOf('4812500000', '창원시마산합포구'), {
    ko: '창원시 마산합포구',
    en: 'Masanhappo-gu, Changwon-si',
  });
  assert.deepEqual(namesOf('1224000000', '서구'), {
    ko: '광주 서구',
    en: 'Seo-gu, Gwangju',
  });
  assert.deepEqual(namesOf('4827000000', '밀양시'), {
    ko: '밀양시',
    en: 'Miryang-si',
  });
});
