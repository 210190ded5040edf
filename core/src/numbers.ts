/** Halves round away from zero, and the result is never −0. */
export const roundWhole = (value: number): number =>
  Math.sign(value) * Math.round(Math.abs(value)) || 0;

export const roundTenths = (value: number): number =>
  roundWhole(value * 10) / 10;

/** The worst or best of the values that exist; null when none does. */
const extremeOf =
  (pick: (...values: number[]) => number) =>
  (values: readonly (number | null | undefined)[]): number | null => {
    const known = values.filter((value) => value != null);
    return known.length > 0 ? pick(...known) : null;
  };

export const highest = extremeOf(Math.max);
export const lowest = extremeOf(Math.min);
