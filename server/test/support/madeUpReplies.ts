/** A made-up success in the envelope that both providers share. */
export const envelopeOf = (items, totalCount = 0) =>
  JSON.stringify({
    response: {
      header: { resultCode: '00', resultMsg: 'NORMAL_SERVICE' },
      body: { items, totalCount },
    },
  });

/** For the stand-in's `fail`: every call gets these rows. */
export const replyOf = (rows) => ({
  status: 200,
  contentType: 'application/json',
  body: envelopeOf({ item: rows }, rows.length),
});

export const observationRows = (baseDate, baseTime, values) =>
  Object.entries(values).map(([category, obsrValue]) => ({
    baseDate,
    baseTime,
    category,
    obsrValue,
  }));

/** `slots` maps `YYYYMMDDHHmm` to its categories. */
export const forecastRows = (baseDate, baseTime, slots) =>
  Object.entries(slots).flatMap(([time, values]) =>
    Object.entries(values).map(([category, fcstValue]) => ({
      baseDate,
      baseTime,
      category,
      fcstDate: time.slice(0, 8),
      fcstTime: time.slice(8),
      fcstValue,
    }))
  );
