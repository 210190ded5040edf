import { type DestinationStream, type Logger, pino } from 'pino';

import type { Settings } from './settings.ts';

export type { Logger };

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** A database error's other fields can quote the whole row, push token included. */
const describeError = (error: unknown): object =>
  error instanceof Error
    ? {
        type: error.name,
        message: error.message,
        code: 'code' in error ? error.code : undefined,
        stack: error.stack,
        cause: error.cause ? describeError(error.cause) : undefined,
      }
    : { message: String(error) };

/**
 * JSON lines. Our own code logs no secret; the last filter is for libraries,
 * some of whose messages quote a request's path.
 */
export const createLogger = (
  { logLevel, providerKey }: Pick<Settings, 'logLevel' | 'providerKey'>,
  destination?: DestinationStream
): Logger =>
  pino(
    {
      level: logLevel,
      serializers: { err: describeError },
      hooks: {
        streamWrite: (line) =>
          line
            .replace(UUID, '[id]')
            .replace(/(serviceKey=)[^&\s"\\]+/g, '$1[key]')
            .replaceAll(JSON.stringify(providerKey), '"[key]"'),
      },
    },
    destination
  );
