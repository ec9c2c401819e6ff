import { z } from 'zod';
import { listOf } from './common';
import type { Endpoints } from './endpoint';
import { line } from './text';

export const Position = z.object({
  lat: z.number('Give a latitude from −90 to 90.').min(-90).max(90),
  lng: z.number('Give a longitude from −180 to 180.').min(-180).max(180),
});
export type Position = z.infer<typeof Position>;

export const City = Position.extend({ name: z.string(), region: z.string(), country: z.string() });
export type City = z.infer<typeof City>;

export const geoEndpoints = {
  findCity: {
    method: 'POST',
    path: '/geo/city',
    access: 'member',
    summary: 'Cities that fit a typed name, best first',
    body: z.object({ query: line({ min: { length: 1, message: 'Type the name of your city.' }, max: 100 }) }),
    reply: listOf(City),
  },
} as const satisfies Endpoints;
