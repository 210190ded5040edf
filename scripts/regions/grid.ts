import proj4 from 'proj4';

export interface Cell {
  gridX: number;
  gridY: number;
}

const CELL_METRES = 5000;

// KMA projects from a sphere, with 38°N 126°E at cell (43, 136).
const kmaProjection = proj4(
  '+proj=lcc +lat_1=30 +lat_2=60 +lat_0=38 +lon_0=126 +x_0=215000 +y_0=680000 +a=6371008.77 +b=6371008.77 +units=m +no_defs'
);

export function cellOf(lat: number, lon: number): Cell {
  const { x, y } = kmaProjection.forward({ x: lon, y: lat });
  return {
    gridX: Math.round(x / CELL_METRES),
    gridY: Math.round(y / CELL_METRES),
  };
}
