import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from './context';
import { Refusal } from './errors';
import { answerError } from './http-errors';
import { describeRoutes } from './openapi';
import { MINUTE } from './time';

const IDLE_SWEEP_INTERVAL_MS = 100;

/** Node closes only the connections that are idle when shutdown begins. The rest would stay for the keep-alive timeout. */
function closeIdleConnectionsDuringShutdown(http: FastifyInstance): void {
  http.addHook('preClose', (done) => {
    const timer = setInterval(() => http.server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS).unref();
    http.server.once('close', () => clearInterval(timer));
    done();
  });
}

/** Parsing drops every field that `schema` does not name, and throws on a reply that breaks the contract. */
function compileSerializer({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (reply: unknown) => JSON.stringify(compiledSchema.parse(reply));
}

export async function createHttp({ settings, log }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    // Fastify's own lines hold the URL, and with it a link's signature.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: (_address, hop) => hop < settings.TRUST_PROXY,
    bodyLimit: 64 * 1024,
    // Long enough for 50 MB on a slow link.
    requestTimeout: 20 * MINUTE,
    frameworkErrors: answerError,
  });

  closeIdleConnectionsDuringShutdown(http);
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(compileSerializer);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at that address.');
  });
  // Many clients label every POST and DELETE as JSON, even one without a body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  http.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });

  // Any origin may call: nothing rides on cookies, so a page gains nothing that its own token does not give it.
  await http.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await http.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await describeRoutes(http, settings.PUBLIC_URL);
  return http;
}
