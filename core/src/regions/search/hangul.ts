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

/**
 * What the last letter may still become, each as a run of letter patterns.
 * 고 may grow into 광, and the ㄱ of 촉 may move on to make 초구.
 */
export function completionsOf(letter: string): string[][] {
  if (!/[가-힣]/.test(letter)) return [[letterPattern(letter)]];
  const offset = letter.charCodeAt(0) - FIRST_SYLLABLE;
  const final = offset % FINALS.length;
  const vowel = Math.floor(offset / FINALS.length) % VOWELS.length;
  const initial = Math.floor(offset / FINALS.length / VOWELS.length);
  if (final === 0) {
    const longer = LONGER_VOWELS[VOWELS.charAt(vowel)] ?? 0;
    return [[syllableRange(initial, vowel, vowel + longer)]];
  }
  const [moving = '', staying = ' '] = [
    ...splitClusters(FINALS.charAt(final)),
  ].reverse();
  return [
    [letter],
    [syllable(initial, vowel, FINALS.indexOf(staying)), letterPattern(moving)],
  ];
}
