import { setTimeout } from 'node:timers/promises';

/** Waits for what another process or a timer will bring about, and returns the first truthy answer. */
export const until = async (ask) => {
  for (let tries = 0; tries < 3000; tries += 1) {
    const answer = await ask();
    if (answer) return answer;
    await setTimeout(20);
  }
  throw new Error(`Never happened: ${ask}`);
};
