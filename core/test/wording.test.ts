import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  activeWarnings,
  checklistOrder,
  compareWithYesterday,
  CORE_STRINGS,
  explain,
  formatMeasure,
  formatStamp,
  formatTemp,
  glimpseOf,
  judgeDay,
  neededInOrder,
  noteSighting,
  reasonLine,
  riseLine,
  risenFrom,
  speak,
  spokenTemp,
  summaryLine,
  warningName,
  yesterdayLine,
} from '../src/index.ts';
import {
  AIR_DOWN,
  at,
  bundleAt,
  verdictOf,
  warning,
} from './support/bundles.ts';

const now = at('06:50');
const wet = (popPct, sky = 'rain') => ({ popPct, sky });
const AFTERNOON_RAIN = {
  current: { tempC: 15, feelsC: 15, yesterdayTempC: 18 },
  hours: { 15: wet(60), 16: wet(70), 17: wet(60) },
};
const AMOUNT_FIRST = { hours: { 9: { ...wet(40), precipMm: 3 }, 18: wet(70) } };
const HOT_SWING = {
  everyHour: { tempC: 24, feelsC: 24 },
  hours: { 15: { tempC: 35, feelsC: 35 } },
};

test('both languages have the same keys', () => {
  const keys = (node) =>
    typeof node === 'string'
      ? ['']
      : Object.entries(node).flatMap(([key, child]) =>
          keys(child).map((rest) => `${key}.${rest}`)
        );
  assert.deepEqual(keys(CORE_STRINGS.ko).sort(), keys(CORE_STRINGS.en).sort());
});

test('halves round away from zero, and there is no −0', () => {
  assert.deepEqual([-0.4, -0.6, -2.5, 2.5, null].map(formatTemp), [
    '0°',
    '−1°',
    '−3°',
    '3°',
    '–',
  ]);
  assert.equal(formatMeasure('en', 'mm', 0.5), 'under 1 mm');
});

test('speech keeps the minus sign and says units and times', () => {
  assert.deepEqual(
    [spokenTemp('en', -5), spokenTemp('ko', -5), spokenTemp('en', -0.4)],
    ['minus 5 degrees', '영하 5도', '0 degrees']
  );
  assert.equal(speak('en', 'Fine dust, –'), 'Fine dust, no data');
  assert.equal(
    speak('en', 'Rain 15:00–18:00, 40 µg/m³'),
    'Rain from 3 pm to 6 pm, 40 micrograms per cubic metre'
  );
  assert.equal(speak('ko', '15:00–24:00 비'), '오후 3시부터 자정까지 비');
});

test('a time gains its date when it is not today', () => {
  assert.equal(formatStamp('en', at('07:10'), at('23:00')), '07:10');
  assert.equal(
    formatStamp('en', at('22:50'), at('07:00', 1)),
    'Mon 12 Oct 22:50'
  );
  assert.equal(
    formatStamp('ko', at('22:50'), at('07:00', 1)),
    '10월 12일(월) 22:50'
  );
});

test('the third heat level and a typhoon keep their own names', () => {
  assert.equal(
    warningName('ko', warning('heatWave', { level: 'warning', severe: true })),
    '폭염중대경보'
  );
  assert.equal(warningName('en', warning('typhoon')), 'Typhoon advisory');
});

test('yesterday is compared in tenths, and only while the observation is current', () => {
  const chip = (tempC, yesterdayTempC, lang = 'en', clock = now) => {
    const comparison = compareWithYesterday(
      bundleAt(now, { current: { tempC, yesterdayTempC } }),
      clock
    );
    return comparison && yesterdayLine(lang, comparison);
  };
  assert.equal(chip(16.1, 15.1), 'similar to yesterday');
  assert.equal(chip(16.5, 15.1), '1° warmer than yesterday');
  assert.equal(chip(15, 18), '3° colder than yesterday');
  assert.equal(chip(15, 18, 'ko'), '어제보다 3° 낮아요');
  assert.equal(chip(4, 0), '4° warmer than yesterday');
  assert.deepEqual(
    [chip(15, null), chip(null, 18), chip(15, 18, 'en', at('07:00', 3))],
    [null, null, null]
  );
});

describe('a card says', () => {
  const CASES = [
    ['umbrella', AFTERNOON_RAIN, 'Rain 15:00–18:00, up to 70%'],
    [
      'umbrella',
      { hours: { 8: wet(70, 'snow') } },
      'Snow 08:00–09:00, up to 70%',
    ],
    [
      'umbrella',
      { hours: { 9: wet(60), 23: wet(80) } },
      'Rain on and off 09:00–24:00, up to 80%',
    ],
    ['umbrella', AMOUNT_FIRST, 'Rain on and off 09:00–19:00, up to 70%'],
    ['umbrella', { current: { sky: 'rain' } }, 'Raining now'],
    ['water', { current: { tempC: 31 } }, '31° now'],
    [
      'mask',
      { everyHour: { airGrade: 2 } },
      'If you are sensitive: moderate air is forecast',
    ],
    [
      'umbrella',
      { everyHour: wet(30, 'overcast') },
      'Overcast, 30%; no rain is forecast',
    ],
    ['mask', { hours: { 15: { airGrade: 3 } } }, 'Air is forecast to turn bad'],
    [
      'mask',
      { current: { pm25: 20 } },
      'If you are sensitive: air is moderate',
    ],
    [
      'mask',
      { everyHour: { airGrade: null } },
      'Air is good: current reading only',
    ],
    [
      'mask',
      { current: { pm10: 267, pm25: 58 } },
      'Fine dust is very bad: 267 µg/m³',
    ],
    [
      'sunscreen',
      { everyHour: { uvIndex: 4 } },
      'UV 10:00–16:00, up to 4 (moderate)',
    ],
    ['mask', AIR_DOWN, 'Dust data is missing'],
    ['outer', HOT_SWING, 'A thin layer: 11° swing'],
    [
      'outer',
      { hours: { 7: { feelsC: 12 } } },
      'A jacket: feels like 12° at 07:00',
    ],
    [
      'outer',
      { hours: { 7: { feelsC: 4 } } },
      'A warm coat: feels like 4° at 07:00',
    ],
    [
      'outer',
      { hours: { 7: { feelsC: -5 } } },
      'A padded coat and gloves: feels like −5° at 07:00',
    ],
    ['water', { hours: { 15: { tempC: 29.6 } } }, 'Highest 29.6°'],
  ];
  for (const [item, changes, line] of CASES) {
    test(line, () =>
      assert.equal(
        reasonLine('en', verdictOf(item, bundleAt(now, changes), now)),
        line
      )
    );
  }

  test('that the strong sun is over, and that a later day goes by air temperature', () => {
    const bundle = bundleAt(now, { days: { 5: { minC: 8, popPm: 70 } } });
    assert.equal(
      reasonLine('en', verdictOf('sunscreen', bundle, at('17:00'))),
      'The strong-sun hours are over'
    );
    assert.equal(
      reasonLine('en', verdictOf('outer', bundle, now, 5)),
      'A jacket: air temperature down to 8°'
    );
    assert.equal(
      reasonLine('en', verdictOf('umbrella', bundle, now, 5)),
      'Rain in the afternoon, up to 70%'
    );
    assert.equal(
      reasonLine('en', verdictOf('mask', bundle, now, 1)),
      'Air is forecast to be good'
    );
  });
});

describe('the summary', () => {
  const CASES = [
    [
      AFTERNOON_RAIN,
      'Cooler than yesterday, rain after 3 pm — take an umbrella',
      '어제보다 쌀쌀하고 오후 3시부터 비가 와요. 우산을 챙기세요',
    ],
    [
      { hours: { 8: wet(70, 'snow') } },
      'Snow from 8 am — take an umbrella',
      '오전 8시부터 눈이 와요. 우산을 챙기세요',
    ],
    [HOT_SWING, 'Up to 35° — carry water', '35°까지 올라요. 물을 챙기세요'],
    [
      {
        ...HOT_SWING,
        warnings: [warning('heatWave')],
        current: { sky: 'rain' },
      },
      'Heat wave advisory. Raining now — take an umbrella',
      '폭염주의보가 있어요. 지금 비가 와요. 우산을 챙기세요',
    ],
    [
      AMOUNT_FIRST,
      'Rain after 9 am — take an umbrella',
      '오전 9시부터 비가 와요. 우산을 챙기세요',
    ],
    [
      { everyHour: { popPct: null, uvIndex: 5 } },
      'UV up to 5 — put on sunscreen. Rain data unavailable.',
      '자외선 지수가 5까지 올라요. 선크림을 바르세요. 강수 자료는 받지 못했어요.',
    ],
    [
      { warnings: [warning('typhoon')] },
      'Typhoon advisory. Take care outside',
      '태풍주의보가 있어요. 외출할 때 조심하세요',
    ],
    [
      { ...AIR_DOWN, warnings: [warning('heavyRain')] },
      'Heavy rain advisory. Take care outside. Dust data unavailable.',
      '호우주의보가 있어요. 외출할 때 조심하세요. 미세먼지 자료는 받지 못했어요.',
    ],
    [
      { ...HOT_SWING, current: { yesterdayTempC: 21 } },
      'Hotter than yesterday, up to 35° — carry water',
      '어제보다 덥고 35°까지 올라요. 물을 챙기세요',
    ],
    [
      { current: { feelsC: 8 } },
      'Feels as low as 8° — wear a jacket',
      '체감온도가 8°까지 내려갔어요. 재킷을 입으세요',
    ],
    [
      { current: { yesterdayTempC: 14 } },
      'Warmer than yesterday. Nothing to carry',
      '어제보다 포근하네요. 따로 챙길 것이 없어요',
    ],
    [{ current: { pm25: 20 } }, 'Nothing to carry', '따로 챙길 것이 없어요'],
    [
      AIR_DOWN,
      'No umbrella or coat needed. Dust data unavailable.',
      '우산과 겉옷은 필요 없어요. 미세먼지 자료는 받지 못했어요.',
    ],
  ];
  for (const [changes, ...lines] of CASES) {
    test(lines[0], () =>
      assert.deepEqual(
        ['en', 'ko'].map((lang) =>
          summaryLine(lang, bundleAt(now, changes), now)
        ),
        lines
      )
    );
  }
});

test("items go by importance, a warning's item first, and a thin layer trails on a hot day", () => {
  const order = (rank, changes) => {
    const bundle = bundleAt(now, {
      ...HOT_SWING,
      current: { pm25: 20 },
      ...changes,
    });
    return rank(judgeDay(bundle, now), activeWarnings(bundle, now))
      .map(({ item }) => item)
      .join();
  };
  assert.equal(order(neededInOrder), 'outer,water,parasol');
  assert.equal(
    order(neededInOrder, { warnings: [warning('heatWave')] }),
    'water,outer,parasol'
  );
  assert.equal(
    order(checklistOrder),
    'water,parasol,outer,mask,umbrella,sunscreen'
  );
});

describe('Evidence', () => {
  const evidence = (item, changes) => {
    const bundle = bundleAt(now, changes);
    return explain('en', verdictOf(item, bundle, now), bundle, now);
  };

  test('puts the judged figure beside its threshold, even for "not needed"', () => {
    const { answer, conditions, window } = evidence('water', {
      hours: { 14: { tempC: 29.6 } },
    });
    assert.deepEqual(
      [answer, window],
      ["You don't need extra water.", 'Today, 06:00–24:00']
    );
    const [{ finding, origin, state }] = conditions;
    assert.deepEqual(
      [finding, origin, state],
      [
        'Highest 29.6°, needed from 30°',
        'At 14:00 · KMA short-range forecast',
        'Not met',
      ]
    );
  });

  test("shows the forecast's peak when the observation fired", () => {
    const { conditions } = evidence('umbrella', {
      ...AFTERNOON_RAIN,
      current: { sky: 'rain' },
    });
    assert.deepEqual(
      conditions.map(({ state }) => state),
      ['Met', 'Met', 'Not met']
    );
    assert.equal(
      conditions[1].finding,
      'Highest 70%, needed from 60%, maybe from 30%'
    );
  });

  test("calls a later day's extremes its low and high", () => {
    const bundle = bundleAt(now, { days: { 5: { minC: -4, maxC: 5 } } });
    const [, swing] = explain(
      'en',
      verdictOf('outer', bundle, now, 5),
      bundle,
      now
    ).conditions;
    assert.equal(swing.origin, 'Low −4.0°, high 5.0° · KMA mid-range forecast');
  });

  test('names the air station, as text whatever it holds', () => {
    const { conditions, sources } = evidence('mask', {
      current: {
        pm25: 40,
        pm25Station: { name: '중구 {{km}} $t(yes)', distanceKm: 2 },
      },
    });
    assert.match(
      conditions[0].origin,
      /^Observed at 06:00 · AirKorea reading · 중구 .*\$t\(yes\) station/
    );
    assert.deepEqual(sources[0], {
      name: 'AirKorea reading',
      times: 'Issued 06:00 · valid until 08:00',
      expired: false,
    });
  });

  test('says what is calculated, what stands in and what was not checked', () => {
    const notes = (item, changes) =>
      evidence(item, changes)
        .conditions.flatMap((condition) => condition.notes)
        .join();
    assert.match(
      notes('outer', { hours: { 7: { tempC: -5, windMs: 5, feelsC: -11.2 } } }),
      /Calculated as wind chill from −5.0° and wind of 5.0 m\/s/
    );
    assert.match(
      notes('outer', { hours: { 7: { tempC: 3, windMs: null, feelsC: 3 } } }),
      /Wind is missing/
    );
    assert.match(
      notes('outer', { everyHour: { tempC: 33, feelsC: 34.3 } }),
      /Calculated .* summer formula/
    );
    assert.match(notes('water', { warnings: null }), /couldn't be checked/);
    assert.match(
      notes('mask', { everyHour: { airGrade: null } }),
      /current reading only/
    );
  });
});

test('a rise is remembered while it lasts, and an outage makes none', () => {
  const umbrella = (popPct) =>
    verdictOf('umbrella', bundleAt(now, { hours: { 18: wet(popPct) } }), now);
  const after = (...chances) =>
    chances.reduce(
      (sighting, chance) =>
        noteSighting(sighting, glimpseOf(umbrella(chance), now)),
      undefined
    );
  const before = risenFrom(after(30, 70, 70), 'needed');
  assert.match(
    riseLine('en', umbrella(70), before),
    /Since 06:50: Maybe → Needed\. .*30% → 70% at 18:00/
  );
  assert.equal(risenFrom(after(70), 'needed'), undefined);
  assert.equal(risenFrom(after(30, 70, 20), 'no'), undefined);
  assert.equal(risenFrom(after(70, null), 'needed'), undefined);
});
