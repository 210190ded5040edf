import { BACKEND_URL } from '@config/backend';

const TIMEOUT_MS = 10_000;

/** Resolves with any status, and rejects when no answer comes within 10 s. */
export const request = async (
  path: string,
  init: RequestInit = {}
): Promise<Response> => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    return await fetch(BACKEND_URL + path, {
      ...init,
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
  }
};
