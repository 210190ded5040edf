const FINAL_AS_INITIAL = new Map(
  [...'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ'].map((final, index) => [
    'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ'[index],
    final,
  ])
);
// prettier-ignore
const CLUSTERS = { 'ᆨᄉ': 'ᆪ', 'ᆫᄌ': 'ᆬ', 'ᆫᄒ': 'ᆭ', 'ᆯᄀ': 'ᆰ', 'ᆯᄆ': 'ᆱ', 'ᆯᄇ': 'ᆲ', 'ᆯᄉ': 'ᆳ', 'ᆯᄐ': 'ᆴ', 'ᆯᄑ': 'ᆵ', 'ᆯᄒ': 'ᆶ', 'ᆸᄉ': 'ᆹ' };
// prettier-ignore
const FIRST_STROKE = { 'ᅪ': 'ᅩ', 'ᅫ': 'ᅩ', 'ᅬ': 'ᅩ', 'ᅯ': 'ᅮ', 'ᅰ': 'ᅮ', 'ᅱ': 'ᅮ', 'ᅴ': 'ᅳ' };
const LONE_INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';

/** A consonant first lands under the syllable before it, if it fits there. */
function withConsonant(typed, initial) {
  const last = typed.slice(-1);
  if (/[\u1161-\u1175]/.test(last) && FINAL_AS_INITIAL.has(initial)) {
    return typed + FINAL_AS_INITIAL.get(initial);
  }
  const cluster = CLUSTERS[last + initial];
  return cluster
    ? typed.slice(0, -1) + cluster
    : typed + LONE_INITIALS[initial.charCodeAt(0) - 0x1100];
}

/** What the box shows after each key on a two-set keyboard: ㅅ, 서, 섳, 서초, 서촉, 서초구. */
export function keystrokesOf(text) {
  const letters = [...text.normalize('NFD')];
  return letters
    .flatMap((letter, index) => {
      const typed = letters.slice(0, index).join('');
      if (/[\u1100-\u1112]/.test(letter)) return withConsonant(typed, letter);
      const stroke = FIRST_STROKE[letter];
      return stroke ? [typed + stroke, typed + letter] : typed + letter;
    })
    .map((shown) => shown.normalize('NFC'));
}
