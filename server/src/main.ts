import { createLogger } from './log.ts';
import { startServer } from './server.ts';
import { readSettings, SettingsError } from './settings.ts';

const serve = async (): Promise<void> => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings);
  const server = await startServer({ settings, now: Date.now, logger });
  await new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    logger.info({ url: server.url }, 'Ready');
  });
  await server.close();
  logger.info('Stopped');
};

try {
  await serve();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
