import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createLogger } from '../src/log.ts';

test('what a library’s error quotes is kept out of the log', () => {
  const lines = [];
  const log = createLogger(
    { logLevel: 'info', providerKey: 'a+b/c==' },
    { write: (line) => lines.push(line) }
  );
  const cause = new Error('GET /x?serviceKey=a%2Bb%2Fc%3D%3D&nx=60 failed');
  const err = Object.assign(new Error(`/installs/${randomUUID()}`, { cause }), {
    detail: 'Failing row contains (secret-token)',
  });
  log.error({ err, key: 'a+b/c==' }, 'Failed');

  const entry = JSON.parse(lines[0]);
  assert.equal(entry.err.message, '/installs/[id]');
  assert.equal(entry.err.cause.message, 'GET /x?serviceKey=[key]&nx=60 failed');
  assert.doesNotMatch(lines[0], /secret-token|a\+b|a%2B/);
});
