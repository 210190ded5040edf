import { activeWarnings } from '../bundle/warnings.ts';
import type { ForecastBundle } from '../model/bundle.ts';
import type { Language } from '../model/fields.ts';
import { judgeDay } from '../rules/judge.ts';
import { checklistOrder } from '../rules/order.ts';
import type { ItemVerdict } from '../rules/verdict.ts';
import { compareWithYesterday } from '../rules/yesterday.ts';
import type { YesterdayComparison } from '../rules/yesterday.ts';
import { koreaHour } from '../time.ts';
import type { Instant } from '../time.ts';
import { sayClock } from './dates.ts';
import { formatTemp } from './figures.ts';
import { sentenceCase, warningName } from './names.ts';
import { crossings, factsOf, fallOf, missingTopics } from './reason.ts';
import { translator } from './translator.ts';

/** The same change reads "colder" in January and "less hot" in August. */
const SEASON_BELOW_C = { cold: 6, cool: 20, mild: 28, hot: Infinity };

const trendWords = (
  lang: Language,
  { trend, tempC }: YesterdayComparison
): string | null => {
  const [season] =
    Object.entries(SEASON_BELOW_C).find(([, limit]) => tempC < limit) ?? [];
  return trend === 'similar'
    ? null
    : translator(lang)(`summary.${trend}.${season}`);
};

export const yesterdayLine = (
  lang: Language,
  { trend, differenceC }: YesterdayComparison
): string =>
  translator(lang)(`yesterday.${trend}`, {
    difference: formatTemp(differenceC),
  });

const whyKey = ({ deciding, from }: ItemVerdict): string => {
  const { measure, peak } = deciding;
  if (measure === 'minFeelsC' && peak?.basis === 'day') return 'minC';
  if (measure !== 'popPct' && measure !== 'precipMm') return measure;
  const [first] = crossings(deciding);
  if (first?.basis !== 'hour') return 'wetToday';
  if (first.at <= from) return 'wetSoon';
  return fallOf(deciding) === 'rain' ? 'rainLater' : 'snowLater';
};

const topItemLine = (
  lang: Language,
  verdict: ItemVerdict,
  trend: string | null
): string => {
  const t = translator(lang);
  const facts = factsOf(lang, verdict);
  const start = sayClock(
    lang,
    koreaHour(crossings(verdict.deciding)[0]?.at ?? verdict.from)
  );
  const why = t(`summary.why.${whyKey(verdict)}`, { ...facts, start });
  return t(trend ? 'summary.trendAndItem' : 'summary.item', {
    ...facts,
    trend: trend ?? '',
    why,
  });
};

const nothingNeededLine = (
  lang: Language,
  verdicts: ItemVerdict[],
  trend: string | null
): string => {
  const t = translator(lang);
  const topics = missingTopics(lang, verdicts);
  if (!topics)
    return t(trend ? 'summary.trendAndNothing' : 'summary.nothing', {
      trend: trend ?? '',
    });
  const cleared = verdicts.filter(
    ({ item, level }) =>
      level === 'no' && (item === 'umbrella' || item === 'outer')
  );
  const good =
    cleared.length > 0
      ? t(`summary.cleared.${cleared.length > 1 ? 'both' : cleared[0]?.item}`)
      : null;
  const opening =
    good && trend
      ? t('summary.trendAndCleared', { trend, cleared: good })
      : good;
  return [opening, sentenceCase(t('summary.unavailable', { topics }))]
    .filter(Boolean)
    .join(' ');
};

/** Today in one line: a warning, the change since yesterday, then the top item and its time. */
export const summaryLine = (
  lang: Language,
  bundle: ForecastBundle,
  now: Instant
): string => {
  const warnings = activeWarnings(bundle, now);
  const verdicts = judgeDay(bundle, now);
  const [top] = checklistOrder(verdicts, warnings);
  const comparison = compareWithYesterday(bundle, now);
  const trend = comparison && trendWords(lang, comparison);
  const line = sentenceCase(
    top?.level === 'needed'
      ? topItemLine(lang, top, trend)
      : nothingNeededLine(lang, verdicts, trend)
  );
  return warnings[0]
    ? translator(lang)('summary.warned', {
        warning: warningName(lang, warnings[0]),
        line,
      })
    : line;
};
