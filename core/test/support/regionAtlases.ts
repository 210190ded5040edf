import { buildTable } from '../../../scripts/regions/buildTable.ts';
import { createRegionAtlas } from '../../src/regions/index.ts';
import baseTable from '../../src/regions/tables/base.json';

// The tests name their table, so they pass whichever one the checkout uses.
export const base = createRegionAtlas(baseTable);

/** Real names under made-up codes and positions. */
const NEIGHBOURHOODS = [
  ['1111000100', '청운효자동', 37.58, 126.97],
  ['1111000200', '창신제1동', 37.57, 127.01],
  ['1135000100', '상계1동', 37.68, 127.05],
  ['1135000200', '상계3.4동', 37.67, 127.08],
  ['1135000300', '상계10동', 37.66, 127.06],
  ['1141000100', '홍제제1동', 37.59, 126.94],
  ['1162000100', '신사동', 37.48, 126.91],
  ['1168000100', '신사동', 37.52, 127.02],
  ['1168000200', '역삼1동', 37.5, 127.03],
  ['1168000300', '역삼2동', 37.5, 127.05],
  ['3611000100', '조치원읍', 36.6, 127.3],
  ['4427000100', '당진1동', 36.89, 126.63],
  ['4427000200', '당진2동', 36.89, 126.63],
  ['4817000100', '강남동', 35.18, 128.08],
];

export const withNeighbourhoods = createRegionAtlas(
  buildTable('full', [
    ...base.allRegions().map((region) => ({
      ...region,
      name: region.name.replace(/^광주 /, ''),
    })),
    ...NEIGHBOURHOODS.map(([code, name, lat, lon]) => ({
      code,
      name,
      lat,
      lon,
      gridX: 60,
      gridY: 120,
    })),
  ])
);
