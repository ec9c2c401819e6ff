import swagger from '@fastify/swagger';
import {
  ClientEvent,
  type Endpoint,
  endpoints,
  ErrorReply,
  ServerEvent,
  SOCKET_PATH,
} from '@second-take/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const OPERATION_IDS = new Map<Endpoint, string>(
  Object.entries(endpoints).map(([name, endpoint]) => [endpoint, name]),
);

const SOCKET_OPERATION = {
  operationId: 'openSocket',
  summary: 'Open the WebSocket. Its frames follow the ClientEvent and ServerEvent schemas',
  security: [{ bearer: [] }],
  responses: { 101: { description: 'Switching protocols' } },
};

/** Adds what the document needs but Fastify must not validate: streamed forms, empty replies and server errors. */
function buildDocumentedSchema(endpoint: Endpoint, schema: FastifySchema): FastifySchema {
  return {
    ...schema,
    operationId: OPERATION_IDS.get(endpoint),
    ...(endpoint.form && { body: endpoint.form.extend({ file: z.file() }) }),
    response: {
      ...(schema.response as object),
      ...(!endpoint.reply && { 204: z.null().describe('Done') }),
      '5xx': ErrorReply,
    },
  };
}

export async function describeRoutes(http: FastifyInstance, publicUrl: string): Promise<void> {
  const schemas: Record<string, object> = {
    ClientEvent: z.toJSONSchema(ClientEvent, { io: 'input' }),
    ServerEvent: z.toJSONSchema(ServerEvent),
  };
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Second Take', version: '1' },
      servers: [{ url: publicUrl }],
      components: { schemas, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      paths: { [SOCKET_PATH]: { get: SOCKET_OPERATION } },
    },
    transform(input) {
      const endpoint = input.route.config?.endpoint;
      if (!endpoint) return { schema: { hide: true }, url: input.url };
      return jsonSchemaTransform({ ...input, schema: buildDocumentedSchema(endpoint, input.schema) });
    },
  });
}
