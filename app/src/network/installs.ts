import { installId } from '@platform/installId';
import { inboxSchema } from '@weather-prep/core';
import type { AlertPrefs, Inbox } from '@weather-prep/core';
import * as v from 'valibot';

import { request } from './client';
import { send } from './send';

const installPath = async (): Promise<string> =>
  `/installs/${await installId()}`;

export const putAlertPrefs = async (prefs: AlertPrefs): Promise<void> =>
  send('PUT', `${await installPath()}/alert-prefs`, prefs);

export const deleteInstall = async (): Promise<void> =>
  send('DELETE', await installPath());

export const fetchInbox = async (cursor: string | null): Promise<Inbox> => {
  const query = cursor ? `?after=${encodeURIComponent(cursor)}` : '';
  const response = await request(`${await installPath()}/alerts${query}`);
  if (!response.ok) throw new Error(`The inbox answered ${response.status}`);
  return v.parse(inboxSchema, await response.json());
};
