import { romanize } from 'koroman';
import {
  levelOf,
  provinceCodeOf,
  SEJONG_DISTRICT,
} from '../../core/src/regions/codes.ts';
import { isInGwangju, PROVINCES } from '../../core/src/regions/provinces.ts';

export interface Names {
  ko: string;
  en: string;
}

const UNITS: Readonly<Record<string, string>> = {
  시: 'si',
  군: 'gun',
  구: 'gu',
  읍: 'eup',
  면: 'myeon',
  동: 'dong',
  가: 'ga',
  로: 'ro',
};

// Final ㄱ, ㄴ, ㄹ, ㅁ and ㅂ in decomposed Hangul, each with its form as an initial.
const AS_INITIAL: Readonly<Record<string, string>> = {
  '\u11a8': '\u1100',
  '\u11ab': '\u1102',
  '\u11af': '\u1105',
  '\u11b7': '\u1106',
  '\u11b8': '\u1107',
};

/** koroman adds an n that place names lack (Millyang), unless given 밀양 as 미량. */
const linkFinals = (letters: string): string =>
  letters.replace(
    /(.)\u110b/g,
    (pair, final: string) => AS_INITIAL[final] ?? pair
  );

/** Names keep the h that speech merges into a ㄱ or ㅂ before it: Mukho, not Muko. */
function romaniseStem(stem: string): string {
  const latin = linkFinals(stem.normalize('NFD'))
    .split(/(?<=[\u11a8\u11b8])(?=\u1112)/)
    .map((part) => romanize(part.normalize('NFC')))
    .join('')
    .replaceAll('-', '');
  return latin.charAt(0).toUpperCase() + latin.slice(1);
}

/** The unit is spelt apart, so that no sound changes across it: Samjuk-myeon. */
function romaniseWord(word: string): string {
  const unit = UNITS[word.slice(-1)];
  const stem = unit ? word.slice(0, -1) : word;
  const latin = stem.replace(/[가-힣]+/g, romaniseStem);
  return unit ? `${latin}-${unit}` : latin;
}

/** 성수1가1동 is "Seongsu 1-ga 1-dong", and 명동2가 is "Myeong-dong 2-ga". */
function romaniseNeighbourhood(name: string): string {
  const [, head = '', numbered = ''] = /^(\D*)(.*)$/.exec(name) ?? [];
  if (!numbered) return romaniseWord(head);
  const tail = numbered
    .replace(/가동$/, '가-dong')
    .replace(/(?<=\d)가/g, '-ga ')
    .replace(/동$/, '-dong')
    .replace(/[가-힣]+/g, romaniseStem)
    .replace(/ (?=-|$)/, '');
  const headHasUnit = /동$/.test(head) && name.endsWith('가');
  return `${headHasUnit ? romaniseWord(head) : romaniseStem(head)} ${tail}`;
}

export function neighbourhoodNames(name: string): Names {
  const ko = name.replace(/[.,ㆍ]/g, '·');
  // One letter outside ASCII would double the English column in Hermes bytecode.
  return { ko, en: romaniseNeighbourhood(ko).replaceAll('·', '/') };
}

function districtNames(code: string, official: string): Names {
  const [, city, own = official] = /^(.{2,}시) ?(.+구)$/.exec(official) ?? [];
  const en = romaniseWord(own);
  if (isInGwangju(code)) return { ko: `광주 ${own}`, en: `${en}, Gwangju` };
  return city
    ? { ko: `${city} ${own}`, en: `${en}, ${romaniseWord(city)}` }
    : { ko: own, en };
}

/** The names to show for a row, given its official Korean name. */
export function namesOf(code: string, official: string): Names {
  const province =
    PROVINCES[code === SEJONG_DISTRICT ? provinceCodeOf(code) : code];
  if (province) return { ko: province.name, en: province.nameEn };
  if (levelOf(code) === 'district') return districtNames(code, official);
  // 창신제1동 is 창신1동 to everyone, but the 제 of 홍제1동 belongs to the name.
  return neighbourhoodNames(official.replace(/(?<!^[홍거])제(?=\d)/, ''));
}
