import type { Language } from '../model/fields.ts';
import type { Region } from '../model/region.ts';
import { levelOf, parentCodeOf } from './codes.ts';
import { NAME_SEPARATOR, UNITS_PER_DEGREE, type RegionTable } from './table.ts';
import { zonesOf } from './zones/zones.ts';

export function cellAt<T>(column: readonly T[], row: number): T {
  const cell = column[row];
  if (cell === undefined) {
    throw new RangeError(`The region table has no row ${row}`);
  }
  return cell;
}

/** Turns a table's columns into regions, each only when it is asked for. */
export class RegionRows {
  readonly table: RegionTable;
  private readonly nameColumns: Partial<Record<Language, string[]>> = {};
  private readonly regions = new Map<number, Region>();

  constructor(table: RegionTable) {
    this.table = table;
  }

  names(lang: Language): readonly string[] {
    return (this.nameColumns[lang] ??=
      this.table.names[lang].split(NAME_SEPARATOR));
  }

  namesAt(line: number): Record<Language, string> {
    return {
      ko: cellAt(this.names('ko'), line),
      en: cellAt(this.names('en'), line),
    };
  }

  withCode(code: string): Region | undefined {
    const row = this.table.codes.indexOf(Number(code));
    const region = row < 0 ? undefined : this.at(row);
    return region?.code === code ? region : undefined;
  }

  at(row: number): Region {
    const region = this.regions.get(row) ?? this.read(row);
    this.regions.set(row, region);
    return region;
  }

  private read(row: number): Region {
    const { codes, lats, lons, gridXs, gridYs } = this.table;
    const code = String(cellAt(codes, row));
    const { ko: name, en: nameEn } = this.namesAt(row);
    const zones = zonesOf(code, name);
    if (!zones) {
      throw new Error(
        `${name} (${code}) has no zones: run \`npm run regions\` again`
      );
    }
    const parentCode = parentCodeOf(code);
    const parent = parentCode ? this.withCode(parentCode) : undefined;
    return {
      code,
      level: levelOf(code),
      name,
      parentName: [parent?.parentName, parent?.name].filter(Boolean).join(' '),
      nameEn,
      parentNameEn: [parent?.nameEn, parent?.parentNameEn]
        .filter(Boolean)
        .join(', '),
      lat: cellAt(lats, row) / UNITS_PER_DEGREE,
      lon: cellAt(lons, row) / UNITS_PER_DEGREE,
      gridX: cellAt(gridXs, row),
      gridY: cellAt(gridYs, row),
      airStation: '',
      ...zones,
    };
  }
}
