import { DAY, parseKorea } from '@weather-prep/core';
import type { Instant } from '@weather-prep/core';
import type { BrowserContext } from 'playwright-core';

/** An instant, or Korea's wall clock as `2027-05-12 07:10`. */
export type Time = Instant | string;

export const korea = (time: Time): Instant => {
  const at =
    typeof time === 'number' ? time : parseKorea(time, 'YYYY-MM-DD HH:mm');
  if (at === null) throw new Error(`"${time}" is not YYYY-MM-DD HH:mm.`);
  return at;
};

/**
 * One clock for the stand-in, the server and the page. It stands still until the
 * page joins and then runs at normal speed, since animations read `Date.now()`.
 */
export const createClock = (start: Time) => {
  let setTo = korea(start);
  let setAt: number | null = null;
  let context: BrowserContext;

  const now = () =>
    setTo + (setAt === null ? 0 : Math.floor(performance.now() - setAt));

  const set = (time: Time) => {
    setTo = korea(time);
    setAt = performance.now();
  };

  /** Forwards, the page's timers that fall due fire once, as on a phone that wakes. */
  const moveTo = async (time: Time) => {
    // Playwright's timers stall after a reload once they have run ahead by 2^31 ms.
    const jump = Math.min(Math.max(korea(time) - now(), 0), DAY);
    set(time);
    await context.clock.setSystemTime(now() - jump);
    await context.clock.fastForward(jump);
  };

  return {
    now,
    moveTo,
    advance: (ms: number) => moveTo(now() + ms),
    /** Moves without firing the page's timers, as on a phone that stays asleep. */
    skipTo: async (time: Time) => {
      set(time);
      await context.clock.setSystemTime(now());
    },
    join: async (browserContext: BrowserContext) => {
      context = browserContext;
      set(setTo);
      await context.clock.install({ time: setTo });
    },
  };
};
