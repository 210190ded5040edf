// A widget is drawn to a bitmap with no chance to measure, so text is fitted from Pretendard's metrics.

const SMALLEST_SIZE = 10;
/** Breaking between words leaves the end of a line empty. */
const WRAPPED_FILL = 0.8;

const emsOf = (character: string): number => {
  if (/[ .,:·'()ijl]/.test(character)) return 0.3;
  if (/[°1frt-]/.test(character)) return 0.48;
  return /[MWmw%가-힣]/.test(character) ? 0.9 : 0.64;
};

/** An estimate that errs on the wide side. */
export const textWidth = (text: string, size: number): number =>
  size * [...text].reduce((ems, character) => ems + emsOf(character), 0);

/** Android pads a line to the font's tallest glyph. */
export const lineHeight = (size: number): number => Math.ceil(1.4 * size);

/** The fewest lines at which the text keeps its size, else the size at which it fits `mostLines`. */
export const fitText = (
  text: string,
  size: number,
  room: number,
  mostLines: number
): { size: number; lines: number } => {
  const width = textWidth(text, size);
  const lines =
    width <= room
      ? 1
      : Math.min(mostLines, Math.ceil(width / (room * WRAPPED_FILL)));
  const capacity = lines === 1 ? room : lines * room * WRAPPED_FILL;
  const fitted = Math.floor(size * Math.min(1, capacity / width));
  return { size: Math.max(fitted, SMALLEST_SIZE), lines };
};
