import swagger from '@fastify/swagger';
import type { Endpoint } from '@second-take/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

export async function describeRoutes(http: FastifyInstance, publicUrl: string): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Second Take', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    // Streamed forms and empty replies belong in the document, though Fastify must not check them.
    transform(input) {
      const endpoint = input.route.config?.endpoint;
      if (!endpoint) return { schema: { hide: true }, url: input.url };
      const schema = { ...input.schema };
      if (endpoint.form) schema.body = endpoint.form.extend({ file: z.file() });
      if (!endpoint.reply)
        schema.response = { ...(schema.response as object), 204: z.null().describe('Done') };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
}
