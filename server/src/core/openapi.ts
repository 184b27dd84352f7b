import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** In the schema of a route that needs no token. */
export const NO_TOKEN = { security: [] };

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Career Skills API',
        version: '1',
        description: 'Every error is `{error: {code, message}}`.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { summary: 'This document', ...NO_TOKEN } }, async () =>
    app.swagger(),
  );
}
