import { parseKorea } from '@weather-prep/core';
import { findRegion } from '@weather-prep/core/regions';

import { createStandin, pathOf } from '../../src/index.ts';

export const korea = (text) => parseKorea(text, 'YYYY-MM-DD HH:mm');

export const GANGNAM = findRegion('1168000000');
export const HAEUNDAE = findRegion('2635000000');

export const urlOf = (standin, operation, params = {}) => {
  const query = Object.entries({
    serviceKey: standin.key,
    dataType: 'JSON',
    returnType: 'json',
    numOfRows: 5000,
    ...params,
  }).filter(([, value]) => value !== undefined);
  return `${standin.url}${pathOf(operation)}?${new URLSearchParams(query)}`;
};

/** The parameters for an issue, given as `YYYYMMDDHHmm`, in a region's cell. */
export const issue = (digits, region = GANGNAM) => ({
  base_date: digits.slice(0, 8),
  base_time: digits.slice(8),
  nx: region.gridX,
  ny: region.gridY,
});

/** An in-process stand-in on a clock that only the test moves. */
export const standinAt = (time, scenario = 'fine', options = {}) => {
  let now = korea(time);
  const standin = createStandin({ scenario, now: () => now, ...options });
  const get = (operation, params, init) =>
    standin.fetch(urlOf(standin, operation, params), init);
  const reply = async (operation, params) =>
    (await get(operation, params)).json();
  const rows = async (operation, params) => {
    const { items } = (await reply(operation, params)).response.body;
    return items.item ?? items;
  };

  return {
    ...standin,
    get,
    reply,
    rows,
    moveTo: (next) => (now = korea(next)),
    code: async (operation, params) =>
      (await reply(operation, params)).response.header.resultCode,
    /** `{ T1H: '15', … }` */
    observed: async (digits, region?) =>
      Object.fromEntries(
        (await rows('getUltraSrtNcst', issue(digits, region))).map((row) => [
          row.category,
          row.obsrValue,
        ])
      ),
    /** `{ '202705121500': { TMP: '21', … }, … }` */
    slots: async (digits, region?) => {
      const slots = {};
      for (const row of await rows('getVilageFcst', issue(digits, region))) {
        (slots[row.fcstDate + row.fcstTime] ??= {})[row.category] =
          row.fcstValue;
      }
      return slots;
    },
    air: async (name = GANGNAM.name, params = {}) =>
      (
        await rows('getCtprvnRltmMesureDnsty', {
          sidoName: '전국',
          ver: '1.4',
          ...params,
        })
      ).find((row) => row.stationName === name),
  };
};
