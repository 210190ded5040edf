import { useCallback, useEffect, useReducer, useRef } from 'react';

const HOLD_MS = 4000;

/**
 * Follows `wanted`, but not while a finger is on the list or has just left it.
 * Touching redraws nothing; only an order that was kept waiting does.
 */
export const useSteadyOrder = <Key>(
  wanted: Key[]
): { order: Key[]; hold: () => void; release: () => void } => {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const steady = useRef({
    order: wanted,
    isHeld: false,
    isWaiting: false,
  }).current;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  if (!steady.isHeld) steady.order = wanted;
  steady.isWaiting = steady.order.some((key, index) => key !== wanted[index]);

  const hold = useCallback(() => {
    clearTimeout(timer.current);
    steady.isHeld = true;
  }, [steady]);

  const release = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      steady.isHeld = false;
      if (steady.isWaiting) redraw();
    }, HOLD_MS);
  }, [steady]);

  useEffect(() => () => clearTimeout(timer.current), []);

  return { order: steady.order, hold, release };
};
