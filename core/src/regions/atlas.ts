import type { Region, RegionMatch } from '../model/region.ts';
import { districtCodeOf, parentCodeOf, SEJONG_DISTRICT } from './codes.ts';
import { createNearest, type Position } from './nearest.ts';
import { currentCodeOf } from './renumbering.ts';
import { RegionRows } from './rows.ts';
import { RegionSearch } from './search/search.ts';
import type { RegionTable } from './table.ts';

export interface RegionAtlas {
  regionTableKind: () => RegionTable['kind'];
  findRegion: (code: string) => Region | undefined;
  /** Also follows a renumbered code, and gives a missing neighbourhood its district. */
  resolveRegion: (code: string) => Region | undefined;
  allRegions: () => Region[];
  /** The provinces for null. Sejong's children are its neighbourhoods. */
  childrenOf: (code: string | null) => Region[];
  /** Best first, and empty for an empty query. */
  searchRegions: (query: string) => RegionMatch[];
  /** Null outside Korea. */
  nearestRegion: (position: Position) => Region | null;
}

/** Reads nothing from the table until a function is called. */
export function createRegionAtlas(table: RegionTable): RegionAtlas {
  const rows = new RegionRows(table);
  const search = new RegionSearch(rows);

  function resolveRegion(code: string): Region | undefined {
    if (!/^\d{10}$/.test(code)) return undefined;
    const current = currentCodeOf(code);
    const district = rows.withCode(districtCodeOf(current));
    return (
      rows.withCode(current) ??
      (district?.level === 'district' ? district : undefined)
    );
  }

  function childrenOf(parent: string | null): Region[] {
    const first = Number(parent ?? 0);
    const end = parent ? first + 1e8 : Infinity;
    const children: Region[] = [];
    table.codes.forEach((value, row) => {
      if (value <= first || value >= end) return;
      const code = String(value);
      if (code !== SEJONG_DISTRICT && parentCodeOf(code) === parent) {
        children.push(rows.at(row));
      }
    });
    return children;
  }

  return {
    regionTableKind: () => table.kind,
    findRegion: (code) => rows.withCode(code),
    resolveRegion,
    allRegions: () => table.codes.map((_, row) => rows.at(row)),
    childrenOf,
    searchRegions: (query) => search.find(query),
    nearestRegion: createNearest(rows),
  };
}
