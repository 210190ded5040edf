// The server on a clock that starts at the first time in CLOCK_STOPS, and jumps to the next at each SIGUSR2.
import { serve } from '../../server/src/serve.ts';

const stops = (process.env.CLOCK_STOPS ?? '').split(',').map(Number);
let offset = 0;
const jump = (): void => {
  offset = (stops.shift() ?? NaN) - Date.now();
};

jump();
process.on('SIGUSR2', jump);
await serve(() => Date.now() + offset);
