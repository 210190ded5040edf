// Runs the real server on the stand-in, at a fixed time, until its parent lets go. Jest cannot load either.
import { startBackend } from '../../e2e/support/backend.ts';

const [scenario, now] = process.argv.slice(2);
const cleanups = [];
const { server } = await startBackend(
  { scenario, now: () => Number(now), sample: false },
  cleanups
);
process.send(server.url);
process.once('disconnect', async () => {
  for (const undo of cleanups.reverse()) await undo();
});
