import swagger from '@fastify/swagger';
import { errorBodySchema } from '@warehouse/core/wire/refusal';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { forAnyone, type Api } from './api';

/** Describes the routes that are added after it, from their zod schemas. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Warehouse Picking Receiving', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { access = 'supervisor' } = document.route.config ?? {};
      const schema = {
        ...document.schema,
        description: access === 'supervisor' ? 'For supervisors only.' : undefined,
        security: access === 'anyone' ? [] : [{ token: [] }],
        response: { ...(document.schema.response as object), '4xx': errorBodySchema },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  api.get('/openapi.json', { ...forAnyone, schema: { summary: 'This document' } }, async () => api.swagger());
}
