import type { Sky } from '../model/bundle.ts';
import type { Language } from '../model/fields.ts';
import { skyName } from '../wording/names.ts';
import { speak } from '../wording/speech.ts';
import { translator } from '../wording/translator.ts';
import type { WidgetFrame, WidgetSymbol } from './model.ts';

const skyOf = (symbol: WidgetSymbol): Sky | null => {
  if (symbol === 'clearNight') return 'clear';
  if (symbol === 'partlyNight') return 'partly';
  return symbol === 'unknown' ? null : symbol;
};

/** What a screen reader says for each size. It names the items that a widget has no room to draw. */
export const widgetSpeech = (
  lang: Language,
  { title, stamp, notice, weather }: Omit<WidgetFrame, 'spoken'>
): WidgetFrame['spoken'] => {
  const say = (...lines: (string | null)[]): string =>
    speak(lang, [title, ...lines, stamp].filter(Boolean).join('. '));
  if (!weather) {
    return { small: say(notice), medium: say(notice), large: say(notice) };
  }
  const { symbol, temperature, feelsLike, heading, items, note, nextHour } =
    weather;
  const now = `${skyName(lang, skyOf(symbol))}, ${temperature}`;
  const checklist = [
    feelsLike,
    heading,
    items.map(({ label }) => label).join(', '),
    note,
  ];
  const next = translator(lang)('widgets:nextHour', {
    ...nextHour,
    sky: skyName(lang, skyOf(nextHour.symbol)),
  });
  return {
    small: say(now),
    medium: say(now, ...checklist),
    large: say(now, ...checklist, next),
  };
};
