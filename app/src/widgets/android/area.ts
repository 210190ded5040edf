import type { Theme } from '@assets/theme';

export const CORNER = 16;
export const MARGIN = 12;

/** The room that a panel has, in dp, and how to draw in it. */
export interface Area {
  width: number;
  height: number;
  /** The system's text size, held to what the widget has room for. */
  scale: number;
  theme: Theme;
}
