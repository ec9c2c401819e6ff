import type { Position } from '@second-take/contract';
import { radians } from '../../../server/src/features/geo/grid';
import { CAST, type Person } from './cast';
import { isLogin } from './logins';

/** Lisbon. */
export const FIRST_CENTRE: Position = { lat: 38.72, lng: -9.14 };

const RADIUS = 14 / 6371;

const degrees = (angle: number) => (angle * 180) / Math.PI;

/** The logins live at the centre, and the others up to 14 km around it. */
export function homeOf(person: Person, centre: Position): Position {
  if (isLogin(person)) return centre;
  const index = CAST.indexOf(person);
  // The stride mixes the genders, which the cast lists one after another.
  const arc = RADIUS * (((index * 12) % CAST.length) / CAST.length) ** 2;
  const bearing = index;

  const from = radians(centre.lat);
  const [north, east] = [Math.sin(arc) * Math.cos(bearing), Math.sin(arc) * Math.sin(bearing)];
  const lat = Math.asin(Math.sin(from) * Math.cos(arc) + Math.cos(from) * north);
  const turn = Math.atan2(east, Math.cos(from) * Math.cos(arc) - Math.sin(from) * north);
  return { lat: degrees(lat), lng: ((centre.lng + degrees(turn) + 540) % 360) - 180 };
}
