import { splitClusters } from './hangul.ts';

/** One way to take a query: a name, and the provinces or districts it lies in. */
export interface Reading {
  name: string;
  within: string[];
}

// Both are well above the longest full path.
const MAX_QUERY_LENGTH = 100;
const MAX_WORDS = 6;

const CONTINUES_WORD = /^(?:\d|(?:si|gun|gu|do|dong|eup|myeon|ga)$)/;

/** Other marks are dropped, such as the dot that a 천지인 keyboard shows mid-vowel. */
export function wordsOf(query: string): string[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const pieces = splitClusters(query.normalize('NFC').toLowerCase())
    .replace(/[^\s,\da-zㄱ-ㅣ가-힣]/g, '')
    .split(/[\s,]+/)
    .filter(Boolean);
  const words: string[] = [];
  for (const piece of pieces) {
    words.push(
      CONTINUES_WORD.test(piece) ? (words.pop() ?? '') + piece : piece
    );
  }
  return words.length > MAX_WORDS ? [] : words;
}

/** The name comes last as in "서울 중구", or first as in "Jung-gu, Seoul". */
export function spacedReadings(words: string[]): Reading[] {
  const nameLast = words.map((_, index) => ({
    name: words.slice(index).join(''),
    within: words.slice(0, index),
  }));
  const [name, ...within] = words;
  return name && within.length > 0 ? [...nameLast, { name, within }] : nameLast;
}

/** For "서울중구": each way to take whole area names off the front, longest first. */
export function unspacedReadings(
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
