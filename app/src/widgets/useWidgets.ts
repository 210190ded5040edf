import { useLanguage } from '@i18n/index';
import { selectBundle } from '@store/forecast';
import { useAppSelector } from '@store/hooks';
import { selectPlace } from '@store/location';
import { useEffect } from 'react';

import { showOnWidgets } from './homeScreen';

/** Keeps the home screen's widgets in step with the app's region, forecast and language. */
export const useWidgets = (): void => {
  const lang = useLanguage();
  const place = useAppSelector(selectPlace);
  const bundle = useAppSelector(selectBundle);

  useEffect(() => {
    // The widgets keep what they had, and the next change tries again.
    showOnWidgets(lang, { place, bundle }).catch(console.warn);
  }, [lang, place, bundle]);
};
