// Unicode orders syllables by initial, then vowel, then final consonant.
const FIRST_SYLLABLE = 0xac00;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';

/** How many vowels after each one are typed by adding to it: ㅗ becomes ㅘ, ㅙ or ㅚ. */
const LONGER_VOWELS: Readonly<Record<string, number>> = { ㅗ: 3, ㅜ: 3, ㅡ: 1 };

// prettier-ignore
const CLUSTERS: Readonly<Record<string, string>> = {
  ㄳ: 'ㄱㅅ', ㄵ: 'ㄴㅈ', ㄶ: 'ㄴㅎ', ㄺ: 'ㄹㄱ', ㄻ: 'ㄹㅁ', ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ', ㄾ: 'ㄹㅌ', ㄿ: 'ㄹㅍ', ㅀ: 'ㄹㅎ', ㅄ: 'ㅂㅅ',
};

const syllable = (initial: number, vowel: number, final: number): string =>
  String.fromCharCode(
    FIRST_SYLLABLE + (initial * VOWELS.length + vowel) * FINALS.length + final
  );

const syllableRange = (initial: number, from: number, to: number): string =>
  `[${syllable(initial, from, 0)}-${syllable(initial, to, FINALS.length - 1)}]`;

/** Keyboards join the initials ㅂㅅ into ㅄ. */
export const splitClusters = (text: string): string =>
  text.replace(/[ㄳ-ㅄ]/g, (letter) => CLUSTERS[letter] ?? letter);

/** A lone consonant stands for every syllable that starts with it. */
export function letterPattern(letter: string): string {
  const initial = INITIALS.indexOf(letter);
  return initial < 0 ? letter : syllableRange(initial, 0, VOWELS.length - 1);
}

function partsOf(
  letter: string
): Record<'initial' | 'vowel' | 'final', number> | null {
  if (!/[가-힣]/.test(letter)) return null;
  const offset = letter.charCodeAt(0) - FIRST_SYLLABLE;
  return {
    initial: Math.floor(offset / FINALS.length / VOWELS.length),
    vowel: Math.floor(offset / FINALS.length) % VOWELS.length,
    final: offset % FINALS.length,
  };
}

/** A typed consonant first lands under the syllable before it: 서촉 may be 서초ㄱ. */
export function detachLastConsonant(text: string): string {
  const parts = partsOf(text.slice(-1));
  if (!parts || parts.final === 0) return text;
  const [moving, staying = ' '] = [
    ...splitClusters(FINALS.charAt(parts.final)),
  ].reverse();
  const shorter = syllable(parts.initial, parts.vowel, FINALS.indexOf(staying));
  return text.slice(0, -1) + shorter + moving;
}

/** What the last letter may still become (고 may grow into 광), each as a run of patterns. */
export function completionsOf(letter: string): string[][] {
  const parts = partsOf(letter);
  if (!parts) return [[letterPattern(letter)]];
  const { initial, vowel, final } = parts;
  if (final > 0) {
    return [[letter], [...detachLastConsonant(letter)].map(letterPattern)];
  }
  const longer = LONGER_VOWELS[VOWELS.charAt(vowel)] ?? 0;
  return [[syllableRange(initial, vowel, vowel + longer)]];
}
