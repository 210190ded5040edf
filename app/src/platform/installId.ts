import { installIdSchema } from '@weather-prep/core';
import pLimit from 'p-limit';
import * as v from 'valibot';

import { randomUuid } from './random';
import { storage } from './storage';

const KEY = 'installId';
const oneAtATime = pLimit(1);

/** Made on first use. A failed read rejects: a second id would orphan what the server holds. */
export const installId = (): Promise<string> =>
  oneAtATime(async () => {
    const stored = await storage.getItem(KEY);
    if (v.is(installIdSchema, stored)) return stored;
    const id = randomUuid();
    await storage.setItem(KEY, id);
    return id;
  });
