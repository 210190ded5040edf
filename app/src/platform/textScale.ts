import { useWindowDimensions } from 'react-native';

export interface TextScale {
  /** The system's text size: 1 is normal, 2 is 200%. */
  textScale: number;
  /** What a font size must be multiplied by. A phone scales text itself. */
  manualTextScale: number;
}

export const useTextScale = (): TextScale => ({
  textScale: useWindowDimensions().fontScale,
  manualTextScale: 1,
});
