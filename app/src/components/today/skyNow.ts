import { SKY_GRADIENTS } from '@assets/theme';
import type { Gradient } from '@assets/theme';
import { hoursFrom, isNight, observationIsOld } from '@weather-prep/core';
import type { ForecastBundle, Instant, Sky } from '@weather-prep/core';

/** Monday's rain must not be drawn over Thursday: an old observation gives way to this hour's forecast. */
export const skyNow = (bundle: ForecastBundle, now: Instant): Sky | null =>
  bundle.current.observedAt === null || observationIsOld(bundle, now)
    ? (hoursFrom(bundle, now, 1)[0]?.sky ?? null)
    : bundle.current.sky;

export const gradientNow = (
  bundle: ForecastBundle | null,
  now: Instant
): Gradient => {
  if (bundle && observationIsOld(bundle, now)) return SKY_GRADIENTS.old;
  const sky = (bundle && skyNow(bundle, now)) ?? 'cloudy';
  if (!isNight(now)) return SKY_GRADIENTS[sky];
  return SKY_GRADIENTS[
    sky === 'clear' || sky === 'partly' || sky === 'cloudy'
      ? 'night'
      : 'dullNight'
  ];
};
