import { Dimensions } from 'react-native';

import type { TextScale } from './textScale';

// A browser has no system text size, so the preview takes `?fontScale=2`.
const fontScale =
  Number(new URLSearchParams(window.location.search).get('fontScale')) || 1;

const measure = Dimensions.get;
Dimensions.get = (what) => Object.assign(measure(what), { fontScale });

export const useTextScale = (): TextScale => ({
  textScale: fontScale,
  manualTextScale: fontScale,
});
