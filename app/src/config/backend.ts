import { TurboModuleRegistry, type TurboModule } from 'react-native';

declare const process: { env: { WEATHER_PREP_API_URL?: string } };

interface SourceCode extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** Metro passes `/api` on to the local server, wherever the phone found Metro. */
const throughMetro = (): string =>
  TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode')
    .getConstants()
    .scriptURL.replace(/^(https?:\/\/[^/]+).*/, '$1/api');

/** The backend's address, with no slash at its end. Babel inlines the setting. */
export const BACKEND_URL: string =
  process.env.WEATHER_PREP_API_URL?.replace(/\/+$/, '') ||
  (__DEV__ ? throughMetro() : '');

/** On a phone only a bundle can tell that its weather is a sample. */
export const IS_SAMPLE_BACKEND: boolean = false;
