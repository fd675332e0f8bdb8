import { problemSchema } from '@dahlia/domain/common/problemSchema';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes the routes that are added after it, from their own schemas. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dahlia Grower Companion', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          response: { '4xx': problemSchema, ...(route.schema.response ?? {}) },
        },
      }),
  });
  api.get(
    '/openapi.json',
    { config: { access: 'guest' }, schema: { hide: true } },
    async () => api.swagger()
  );
}
