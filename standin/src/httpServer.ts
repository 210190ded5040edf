import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createGateway } from './gateway/gateway.ts';
import type { Controls, StandinOptions } from './gateway/gateway.ts';

const HOST = '127.0.0.1';

export interface Standin extends Controls {
  /** What `PROVIDER_URL` takes. */
  url: string;
  /** Also drops the calls that are waiting. */
  close(): Promise<void>;
}

/** The stand-in as an HTTP server on loopback, on a free port unless one is given. */
export const startStandin = async ({
  port = 0,
  ...options
}: StandinOptions & { port?: number } = {}): Promise<Standin> => {
  const { controls, answer } = createGateway(options);

  const server = createServer(async (request, response) => {
    const callerLeft = new AbortController();
    response.on('close', () => callerLeft.abort());
    try {
      const url = new URL(request.url ?? '/', `http://${HOST}`);
      const reply = await answer(url, callerLeft.signal);
      if (reply) {
        response.writeHead(reply.status, { 'content-type': reply.contentType });
        response.end(reply.body);
        return;
      }
    } catch (error) {
      if (!callerLeft.signal.aborted) console.error(error);
    }
    response.destroy();
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    ...controls,
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
};
