// The app's mark: an umbrella with a tick, on Android's 108-unit icon grid, whose middle 66 survive any mask.

const CANOPY =
  'M27 57a27 27 0 0 1 54 0q-6.75-5.5-13.5 0q-6.75-5.5-13.5 0q-6.75-5.5-13.5 0q-6.75-5.5-13.5 0z';
/** Cut out of the canopy, so that one colour is enough. */
const TICK = 'M43.5 43.6l3-3l5 5l10.3-10.3l3 3l-13.3 13.3z';
const HANDLE = 'M54 56v18a5.5 5.5 0 0 1-11 0M54 30v-2.5';
const HANDLE_WIDTH = 3.6;
const GRID = 108;

/** `span` is how much of the grid, about its centre, fills the picture. */
export const markAsSvg = (span: number): string => {
  const edge = (GRID - span) / 2;
  return `<svg viewBox="${edge} ${edge} ${span} ${span}">
    <path d="${CANOPY}${TICK}" fill="#fff" fill-rule="evenodd"/>
    <path d="${HANDLE}" fill="none" stroke="#fff" stroke-width="${HANDLE_WIDTH}" stroke-linecap="round"/>
  </svg>`;
};

export const markAsVector = (
  dp: number,
  span: number,
  disc?: string
): string => {
  const shift = (span - GRID) / 2;
  const radius = span / 2;
  const backing = `
    <path
        android:fillColor="${disc}"
        android:pathData="M0 ${radius}a${radius} ${radius} 0 0 1 ${span} 0a${radius} ${radius} 0 0 1 -${span} 0z" />`;
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/native/drawArtwork.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${span}"
    android:viewportHeight="${span}">${disc ? backing : ''}
    <group
        android:translateX="${shift}"
        android:translateY="${shift}">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="${CANOPY}${TICK}" />
        <path
            android:pathData="${HANDLE}"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="${HANDLE_WIDTH}" />
    </group>
</vector>
`;
};
