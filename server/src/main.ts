import { serve } from './serve.ts';

try {
  await serve(Date.now);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
