import type { Station } from '../geography/stations.ts';
import { listingOf } from './feed.ts';
import type { Feed } from './feed.ts';

export const networkOf = ({ kind }: Station): string =>
  kind === 'roadside' ? '도로변대기' : '도시대기';

/** Each version adds to the one before. Without `ver` it is 0. */
export const versionAsked = (query: URLSearchParams): number =>
  Number(query.get('ver'));

const addressOf = ({ sido, site }: Station): string =>
  [sido, ...site.parentName.split(' ').slice(1), site.name].join(' ');

export const airStations: Feed = ({ query, country }) => {
  const version = versionAsked(query);
  const stations = country.stations.filter(
    (station) =>
      station.name.includes(query.get('stationName') ?? '') &&
      addressOf(station).includes(query.get('addr') ?? '')
  );
  return listingOf(stations, (station) => {
    const lat = station.lat.toFixed(6);
    const lon = station.lon.toFixed(6);
    return {
      dmX: version >= 1.1 ? lon : lat,
      item: 'SO2, CO, O3, NO2, PM10, PM2.5',
      mangName: networkOf(station),
      year: '2015',
      addr: addressOf(station),
      stationName: station.name,
      dmY: version >= 1.1 ? lat : lon,
      ...(version >= 1 && { stationCode: station.code }),
    };
  });
};
