import { basename } from 'node:path';

export interface Release {
  platform: 'android' | 'ios';
  env: Record<string, string | undefined>;
  regionTable: 'base' | 'full';
}

const SIGNING_SETTINGS = [
  'WEATHER_PREP_KEYSTORE',
  'WEATHER_PREP_KEYSTORE_PASSWORD',
  'WEATHER_PREP_KEY_ALIAS',
  'WEATHER_PREP_KEY_PASSWORD',
];

const addressFaults = (address = ''): string[] =>
  URL.canParse(address) && address.startsWith('https://')
    ? []
    : [
        `WEATHER_PREP_API_URL must be the backend's https:// address, and is "${address}".`,
      ];

const signingFaults = (env: Release['env']): string[] => {
  const unset = SIGNING_SETTINGS.filter((name) => !env[name]);
  if (unset.length > 0) {
    return [
      `A release needs a signing key of its own. Set ${unset.join(', ')}.`,
    ];
  }
  const isDebugKey =
    env.WEATHER_PREP_KEY_ALIAS?.toLowerCase() === 'androiddebugkey' ||
    basename(env.WEATHER_PREP_KEYSTORE ?? '') === 'debug.keystore';
  return isDebugKey ? ['A release cannot be signed with the debug key.'] : [];
};

/** Why this build must not ship; empty when it may. */
export const releaseFaults = ({
  platform,
  env,
  regionTable,
}: Release): string[] => [
  ...addressFaults(env.WEATHER_PREP_API_URL),
  ...(platform === 'android' ? signingFaults(env) : []),
  ...(regionTable === 'full'
    ? []
    : [
        'A release needs the full region table. Run `npm run regions -- FILE`.',
      ]),
];
