import { KOREA_OFFSET, MINUTE } from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';

/** Times are always Korea's, and say "KST" on a phone whose clock differs. */
export const isOffKoreaTime = (now: Instant): boolean =>
  new Date(now).getTimezoneOffset() * -MINUTE !== KOREA_OFFSET;
