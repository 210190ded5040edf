import { installId } from '@platform/installId';
import type { StatsBatch } from '@weather-prep/core';

import { send } from './send';

export const postEvents = (batch: StatsBatch): Promise<void> =>
  send('POST', '/stats/events', batch);

export const deleteStats = async (): Promise<void> =>
  send('POST', '/stats/deletion', { installId: await installId() });
