declare module 'polylabel' {
  export default function polylabel(
    rings: number[][][],
    precision: number
  ): [x: number, y: number];
}
