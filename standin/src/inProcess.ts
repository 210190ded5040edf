import { createGateway } from './gateway/gateway.ts';
import type { Controls, StandinOptions } from './gateway/gateway.ts';

export interface InProcessStandin extends Controls {
  /** A name that never resolves, so a call that escapes `fetch` reaches nobody. */
  url: string;
  fetch: typeof fetch;
}

/** The stand-in without sockets, as a function to use in place of `fetch`. */
export const createStandin = (
  options: StandinOptions = {}
): InProcessStandin => {
  const { controls, answer } = createGateway(options);
  return {
    ...controls,
    url: 'http://standin.invalid',
    fetch: async (input, init) => {
      const url = new URL(input instanceof Request ? input.url : input);
      const signal = init?.signal ?? new AbortController().signal;
      signal.throwIfAborted();
      const reply = await answer(url, signal).finally(() =>
        signal.throwIfAborted()
      );
      if (!reply) throw new TypeError('fetch failed');
      return new Response(reply.body, {
        status: reply.status,
        headers: { 'content-type': reply.contentType },
      });
    },
  };
};
