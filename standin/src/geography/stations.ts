import type { Region } from '@weather-prep/core';
import { computeDestinationPoint, getDistance } from 'geolib';

/** A neighbourhood farther than this from every site gets one of its own. */
const REACH_M = 7000;
const REACH_CELLS = 2;
const SITES_PER_ODD_STATION = 24;

/** `urban` stations always work. The others misbehave as some real ones do. */
export type StationKind =
  'urban' | 'roadside' | 'offline' | 'flagged' | 'lagging' | 'blank';

export interface Station {
  kind: StationKind;
  name: string;
  code: string;
  /** AirKorea's short name for the province. */
  sido: string;
  lat: number;
  lon: number;
  site: Region;
}

/** Only the roadside station is nearer than the urban one, as a trap for a reader that takes any network. */
const PLACING: Record<StationKind, { suffix: string; metres: number }> = {
  urban: { suffix: '', metres: 600 },
  roadside: { suffix: '중앙로', metres: 300 },
  offline: { suffix: '보건소', metres: 900 },
  flagged: { suffix: '도서관', metres: 900 },
  lagging: { suffix: '체육관', metres: 900 },
  blank: { suffix: '배수지', metres: 900 },
};
const ODD_KINDS = (Object.keys(PLACING) as StationKind[]).slice(1);

const SIDO_OF_ZONE: Record<string, string> = {
  경기북부: '경기',
  경기남부: '경기',
  영서: '강원',
  영동: '강원',
};

const isWithinReach = (a: Region, b: Region): boolean =>
  Math.abs(a.gridX - b.gridX) <= REACH_CELLS &&
  Math.abs(a.gridY - b.gridY) <= REACH_CELLS &&
  getDistance(a, b) <= REACH_M;

const sitesAmong = (regions: readonly Region[]): Region[] => {
  const sites = regions.filter(({ level }) => level === 'district');
  for (const region of regions) {
    if (!sites.some((site) => isWithinReach(site, region))) sites.push(region);
  }
  return sites;
};

/** Made-up stations, named after the districts and neighbourhoods that they stand in. */
export const stationsAmong = (regions: readonly Region[]): Station[] => {
  const stations = new Map<string, Station>();

  const add = (site: Region, kind: StationKind): void => {
    const { suffix, metres } = PLACING[kind];
    const sido = SIDO_OF_ZONE[site.dustZone] ?? site.dustZone;
    const plain = `${site.name} ${suffix}`.trim();
    // Real names are unique only thanks to such brackets.
    const name =
      [plain, `${plain}(${sido})`].find((each) => !stations.has(each)) ??
      `${plain}(${site.parentName.split(' ').at(-1)})`;
    const { latitude, longitude } = computeDestinationPoint(site, metres, 45);
    stations.set(name, {
      kind,
      name,
      code: String(111_001 + stations.size),
      sido,
      lat: latitude,
      lon: longitude,
      site,
    });
  };

  sitesAmong(regions).forEach((site, index) => {
    add(site, 'urban');
    const odd = ODD_KINDS[index % SITES_PER_ODD_STATION];
    if (odd && site.level === 'district') add(site, odd);
  });
  return [...stations.values()];
};
