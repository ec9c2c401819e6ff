import type { Position } from '@second-take/contract';

const EARTH_RADIUS_KM = 6371;
const ROWS_PER_DEGREE = 100;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/**
 * Rounding a distance is not enough to hide a position: the point where the figure flips gives it away.
 * So only the centre of a fixed cell, about 1 km wide at any latitude, is ever stored.
 */
export function snapToGrid(exact: Position): Position {
  const lat = Math.round(exact.lat * ROWS_PER_DEGREE) / ROWS_PER_DEGREE;
  const columns = Math.max(1, Math.round(360 * ROWS_PER_DEGREE * Math.cos(radians(lat))));
  const column = Math.round(((exact.lng + 360) / 360) * columns) % columns;
  const lng = (column * 360) / columns;
  return { lat, lng: lng > 180 ? lng - 360 : lng };
}

export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
