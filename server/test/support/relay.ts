import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A made-up push relay on loopback. `answer(post)` gives a status, or null to drop the connection. */
export const startRelay = async (t, answer = () => 204) => {
  const posts = [];
  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => null);
    if (!body) return;
    const post = { ...body, key: request.headers['idempotency-key'] };
    posts.push(post);
    const status = await answer(post);
    if (status) response.writeHead(status).end();
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/push`, posts };
};
