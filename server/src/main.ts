import { serve } from './serve.ts';

try {
  await serve(Date.now);
} catch (error) {
  // The message alone: an error's other fields can hold the database's URL.
  console.error(
    error instanceof Error && error.message ? error.message : error
  );
  process.exitCode = 1;
}
