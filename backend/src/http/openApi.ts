import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api.ts';

export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Basketball Training Coach',
        version: '1',
        description: 'Errors are `{error: {code, message, fields?, retryAfterSeconds?}}`, lists `{items, next?}`.',
      },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const security = document.route.config?.public ? [] : [{ accessToken: [] }];
      return { url, schema: { tags: url.split('/').slice(1, 2), ...schema, security } };
    },
  });
}
