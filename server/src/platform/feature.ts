import type { FastifyInstance } from 'fastify';
import type PgBoss from 'pg-boss';
import type { Authenticate } from './access';
import type { Bus } from './bus';
import type { Chore } from './chores';
import type { Context } from './context';
import type { Queue } from './jobs';
import type { Route } from './router';

export interface Api {
  ctx: Context;
  route: Route;
  /** The rest is for what the contract's JSON endpoints cannot express: files and the socket. */
  http: FastifyInstance;
  authenticate: Authenticate;
  bus: Bus;
}

/** What a feature adds to the server. */
export interface Feature {
  /** Runs at every start, after migrations, in one process at a time. */
  prepare?: (ctx: Context) => Promise<void>;
  routes?: (api: Api) => void | Promise<void>;
  workers?: { queue: Queue; handle: (ctx: Context, job: PgBoss.JobWithMetadata) => Promise<void> }[];
  chores?: Chore[];
}
