import type { Instant } from '@weather-prep/core';

import { createForecastService } from './forecast/service.ts';
import { createLogger, type Logger } from './log.ts';
import { createApi } from './routes/api.ts';
import { forecastRoutes } from './routes/forecast.ts';
import type { Settings } from './settings.ts';
import { type Database, openDatabase } from './storage/database.ts';

export interface ServerOptions {
  settings: Settings;
  now: () => Instant;
  logger?: Logger;
}

export interface RunningServer {
  url: string;
  db: Database;
  close(): Promise<void>;
}

export const startServer = async ({
  settings,
  now,
  logger: log = createLogger(settings),
}: ServerOptions): Promise<RunningServer> => {
  const db = await openDatabase(settings, log);
  const api = await createApi(settings, log);
  const forecast = createForecastService({ db, now, log, settings });
  forecastRoutes(api, { forecast, now });

  const close = async (): Promise<void> => {
    await api.close();
    await forecast.close();
    await db.destroy();
  };

  try {
    const url = await api.listen({ host: settings.host, port: settings.port });
    return { url, db, close };
  } catch (error) {
    await close();
    throw error;
  }
};
