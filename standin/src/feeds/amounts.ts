import type { Weather } from '../weather/model.ts';
import { PTY } from './kmaValues.ts';

/** How a slot writes its rain, snow and wind. One reply uses up to all three. */
export type Dialect = 'text' | 'bare' | 'code';

type Writer = (value: number) => string | number;

const bare: Writer = (value) => value;

/** 1 under the first limit, 2 under the second, and so on. */
const band = (value: number, ...limits: number[]): number =>
  1 + limits.filter((limit) => value >= limit).length;

const rainText: Writer = (mm) => {
  if (mm === 0) return '강수없음';
  if (mm < 1) return '1mm 미만';
  if (mm < 30) return `${mm.toFixed(1)}mm`;
  return mm < 50 ? '30.0~50.0mm' : '50.0mm 이상';
};

const snowText: Writer = (cm) => {
  if (cm === 0) return '적설없음';
  if (cm < 0.5) return '0.5cm 미만';
  return cm < 5 ? `${cm.toFixed(1)}cm` : '5.0cm 이상';
};

const WRITERS: Record<Dialect, Record<'rain' | 'snow' | 'wind', Writer>> = {
  text: { rain: rainText, snow: snowText, wind: bare },
  bare: { rain: bare, snow: bare, wind: bare },
  code: {
    rain: (mm) => (mm === 0 ? 0 : band(mm, 3, 15)),
    snow: (cm) => (cm === 0 ? 0 : band(cm, 1)),
    wind: (ms) => band(ms, 4, 9),
  },
};

export const amountsOf = (
  { falling, precipMm, windMs }: Weather,
  dialect: Dialect
): Record<'PCP' | 'SNO' | 'WSD', string | number> => {
  const { rain, snow, wind } = WRITERS[dialect];
  const isSnow = falling && PTY[falling].forecast === PTY.snow.forecast;
  return {
    PCP: rain(precipMm),
    SNO: snow(isSnow ? precipMm : 0),
    WSD: wind(windMs),
  };
};
