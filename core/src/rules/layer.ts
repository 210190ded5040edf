import { LAYER_UP_TO_C } from './thresholds.ts';
import type { ItemVerdict } from './verdict.ts';

export type Layer = 'thinLayer' | 'jacket' | 'warmCoat' | 'paddedCoat';

/** Which kind of outer layer; null for any other verdict. */
export const layerOf = ({
  item,
  level,
  deciding: { measure, value },
}: ItemVerdict): Layer | null => {
  if (item !== 'outer' || level !== 'needed' || value === null) return null;
  if (measure === 'swingC') return 'thinLayer';
  if (value <= LAYER_UP_TO_C.paddedCoat) return 'paddedCoat';
  return value <= LAYER_UP_TO_C.warmCoat ? 'warmCoat' : 'jacket';
};
