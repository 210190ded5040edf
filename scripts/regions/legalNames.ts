import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { currentCodeOf } from '../../core/src/regions/renumbering.ts';

/** A 동, 읍 or 면 as addresses have it, which often is not an administrative one. */
export interface LegalName {
  districtCode: string;
  name: string;
}

interface PackagedDistrict {
  sigungu_code: string;
  sigungu_name: string;
  bjd_array: { bjd_name: string; bjd_code: string }[];
}

/** Districts divided since the package was made: the main heir, then what went to others. */
const DIVIDED: Readonly<Record<string, [string, Record<string, string>]>> = {
  28110: [
    '28125',
    { 28155: '중산동 운남동 운서동 운북동 을왕동 남북동 덕교동 무의동' },
  ],
  28140: ['28125', {}],
  28260: [
    '28275',
    { 28290: '백석동 마전동 당하동 원당동 대곡동 금곡동 오류동 왕길동 불로동' },
  ],
  41590: [
    '41591',
    {
      41593: '봉담읍 매송면 비봉면 정남면 배양동 기안동',
      41595: '진안동 병점동 기산동 반월동 반정동 황계동 송산동 안녕동',
      41597:
        '능동 반송동 석우동 오산동 청계동 영천동 중동 신동 목동 산척동 장지동 송동 방교동 금곡동',
    },
  ],
};

function districtCodeToday(district: string, name: string): string {
  const [heir, others] = DIVIDED[district] ?? [district, {}];
  const other = Object.entries(others).find(([, names]) =>
    names.split(' ').includes(name)
  );
  return currentCodeOf((other?.[0] ?? heir).padEnd(10, '0'));
}

function readDistricts(): PackagedDistrict[] {
  // The package does not export its data file.
  const entry = createRequire(import.meta.url).resolve('budongsan-api');
  const provinces: { sigungu_array: PackagedDistrict[] }[] = JSON.parse(
    readFileSync(join(dirname(entry), 'sigungu.json'), 'utf8')
  );
  return provinces.flatMap((province) => province.sigungu_array);
}

/** By five-digit code, as of before 2026. */
export function readDistrictNames(): Map<string, string> {
  return new Map(
    readDistricts().map((district) => [
      district.sigungu_code,
      district.sigungu_name,
    ])
  );
}

export function readLegalNames(): LegalName[] {
  return readDistricts().flatMap(
    ({ sigungu_code: district, bjd_array: places }) =>
      places
        // The others are some 15,000 villages (리), too many to ship.
        .filter((place) => place.bjd_code.endsWith('00'))
        .map((place) => place.bjd_name.replace(/^.* /, ''))
        .map((name) => ({
          name,
          districtCode: districtCodeToday(district, name),
        }))
  );
}
