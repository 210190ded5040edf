import { LRUCache } from 'lru-cache';

import { type Instant, koreaIso } from '@weather-prep/core';

// Every bundle repeats the same hundred hours, and formatting them was most of its cost.
const formatted = new LRUCache<Instant, string>({
  max: 2000,
  memoMethod: (at) => koreaIso(at),
});

export const wireTime = (at: Instant): string => formatted.memo(at);

export const wireDate = (at: Instant): string => wireTime(at).slice(0, 10);
