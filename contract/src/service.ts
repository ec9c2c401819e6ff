import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const serviceEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: '200 while this process can reach its database',
    reply: z.object({ status: z.literal('ok') }),
  },
  support: {
    method: 'GET',
    path: '/support',
    access: 'public',
    summary: 'Where to write for help',
    reply: z.object({ email: z.string() }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This API as an OpenAPI document',
    reply: z.unknown(),
  },
} as const satisfies Endpoints;
