import type { Language } from '../../model/fields.ts';
import type { RegionMatch } from '../../model/region.ts';
import { cellAt, type RegionRows } from '../rows.ts';
import { areasOf, spellingsOf, type Area } from './areas.ts';
import { patternFor, type NamePattern } from './pattern.ts';
import {
  spacedReadings,
  unspacedReadings,
  wordsOf,
  type Reading,
} from './readings.ts';

/** Enough for every 중앙동, the most repeated name. */
export const MAX_MATCHES = 60;

/** The order of results that match equally well. */
const KINDS = { province: 0, district: 1, neighbourhood: 2, alias: 3 };
const KIND_COUNT = Object.keys(KINDS).length;

interface Index {
  areas: Area[];
  areaAt: Map<number, Area>;
  /** The table's name column, with synonyms on the lines of areas. */
  lines: string[];
  spellings?: Set<string>;
}

function closeness(
  line: string,
  pattern: NamePattern,
  isArea: boolean
): number {
  if (!pattern.unfinished.test(line)) return 3;
  if (!pattern.start.test(line)) return 2;
  // By its stem, 안동시 comes before the neighbourhood 안동.
  return (isArea ? pattern.stem : pattern.whole).test(line) ? 0 : 1;
}

export class RegionSearch {
  private readonly rows: RegionRows;
  private readonly indexes: Partial<Record<Language, Index>> = {};

  constructor(rows: RegionRows) {
    this.rows = rows;
  }

  /** Best first. Looser ways to read the query are tried only while nothing is found. */
  find(query: string): RegionMatch[] {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    let lines = this.linesFor(spacedReadings(words));
    if (lines.length === 0) {
      lines = this.linesFor(this.unspaced(words.join('')));
    }
    if (lines.length === 0 && /\D\d/.test(words.join(''))) {
      // A table without 역삼1동 still knows 역삼동.
      const unnumbered = words.join(' ').replace(/\d+/g, '');
      lines = this.linesFor(spacedReadings(wordsOf(unnumbered)));
    }
    return this.matchesAt(lines);
  }

  private index(lang: Language): Index {
    const known = this.indexes[lang];
    if (known) return known;
    const areas = areasOf(this.rows, lang);
    const lines = [...this.rows.names(lang)];
    for (const area of areas) lines[area.row] = area.synonyms;
    const areaAt = new Map(areas.map((area) => [area.row, area]));
    return (this.indexes[lang] = { areas, areaAt, lines });
  }

  private unspaced(text: string): Reading[] {
    const index = this.index(patternFor(text).lang);
    const spellings = (index.spellings ??= spellingsOf(index.areas));
    return unspacedReadings(text, (area) => spellings.has(area));
  }

  private linesFor(readings: Reading[]): number[] {
    return readings.flatMap((reading) => this.rankedLines(reading));
  }

  private areasNamed(word: string): Area[] {
    const { lang, unfinished } = patternFor(word);
    return this.index(lang).areas.filter((area) =>
      unfinished.test(area.synonyms)
    );
  }

  private rankedLines({ name, within }: Reading): number[] {
    const scopes = within.map((word) => this.areasNamed(word));
    if (scopes.some((areas) => areas.length === 0)) return [];
    const pattern = patternFor(name);
    const { anywhere } = pattern;
    const { lines, areaAt } = this.index(pattern.lang);
    const byRank: number[][] = [];
    for (let line = 0; line < lines.length; line++) {
      const text = lines[line] as string;
      if (!anywhere.test(text)) continue;
      const row = this.rowOf(line);
      const isInScope = scopes.every((areas) =>
        areas.some((area) => area.row <= row && row < area.endRow)
      );
      if (!isInScope) continue;
      const area = areaAt.get(line);
      const kind = area
        ? KINDS[area.isProvince ? 'province' : 'district']
        : KINDS[row === line ? 'neighbourhood' : 'alias'];
      const rank = closeness(text, pattern, !!area) * KIND_COUNT + kind;
      (byRank[rank] ??= []).push(line);
    }
    return byRank.flat();
  }

  private rowOf(line: number): number {
    const { codes, aliasRows } = this.rows.table;
    return line < codes.length ? line : cellAt(aliasRows, line - codes.length);
  }

  private matchesAt(lines: number[]): RegionMatch[] {
    const matches = new Map<number, RegionMatch>();
    for (const line of lines) {
      if (matches.size === MAX_MATCHES) break;
      const row = this.rowOf(line);
      if (matches.has(row)) continue;
      matches.set(row, {
        region: this.rows.at(row),
        alias: row === line ? null : this.rows.namesAt(line),
      });
    }
    return [...matches.values()];
  }
}
