import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES, type Language } from '@weather-prep/core';

/** The first of the phone's languages that the app speaks; English if none. */
export const phoneLanguage = (): Language =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
