import { detachLastConsonant, splitClusters } from './hangul.ts';

/** One way to take a query: a name, and the provinces or districts it lies in. */
export interface Reading {
  name: string;
  within: string[];
}

// Both are well above the longest full path.
const MAX_QUERY_LENGTH = 100;
const MAX_WORDS = 6;

const SPACE_BEFORE_UNIT =
  /\s+(?=(?:si|gun|gu|do|dong|eup|myeon|ga)(?:[\s,]|$))/g;

/** Other marks are dropped, such as the dot that a 천지인 keyboard shows mid-vowel. */
function wordsOf(text: string): string[] {
  const words = splitClusters(text)
    .replace(/[^\s,\da-zㄱ-ㅣ가-힣]/g, '')
    .replace(/[\s,]+(?=\d)/g, '')
    .split(/[\s,]+/)
    .filter(Boolean);
  return words.length > MAX_WORDS ? [] : words;
}

/** The name comes last as in "서울 중구", or first as in "Jung-gu, Seoul". */
function spacedReadings(words: string[]): Reading[] {
  const nameLast = words.map((_, index) => ({
    name: words.slice(index).join(''),
    within: words.slice(0, index),
  }));
  const [name, ...within] = words;
  return name && within.length > 0 ? [...nameLast, { name, within }] : nameLast;
}

/** For "서울중구": each way to take whole area names off the front, longest first. */
function unspacedReadings(
  text: string,
  isAreaName: (text: string) => boolean,
  within: string[] = []
): Reading[] {
  const readings: Reading[] = [];
  // A path has at most a province, a city and a district above its name.
  if (within.length === 3) return readings;
  for (let length = text.length - 1; length >= 2; length--) {
    const area = text.slice(0, length);
    if (!isAreaName(area)) continue;
    const reading = { name: text.slice(length), within: [...within, area] };
    readings.push(
      reading,
      ...unspacedReadings(reading.name, isAreaName, reading.within)
    );
  }
  return readings;
}

/** Groups of readings, each worth trying only if those before it found nothing. */
export function* readingsOf(
  query: string,
  isAreaName: (text: string) => boolean
): Generator<Reading[]> {
  if (query.length > MAX_QUERY_LENGTH) return;
  const text = query.normalize('NFC').toLowerCase();
  const unitsJoined = text.replace(SPACE_BEFORE_UNIT, '');
  const words = wordsOf(unitsJoined);
  yield spacedReadings(words);
  // A final "do" may instead be the start of Dobong-gu.
  if (unitsJoined !== text) yield spacedReadings(wordsOf(text));
  const unspaced = words.join('');
  yield unspacedReadings(unspaced, isAreaName);
  // In 강남굿, the name after 강남구 is still under its last syllable.
  const detached = detachLastConsonant(unspaced);
  if (detached !== unspaced) yield unspacedReadings(detached, isAreaName);
  // A table without 역삼1동 still knows 역삼동.
  if (/\d/.test(unspaced)) {
    yield spacedReadings(wordsOf(words.join(' ').replace(/\d/g, '')));
  }
}
