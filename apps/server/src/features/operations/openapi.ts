import swagger from '@fastify/swagger';
import Fastify, { type RouteOptions } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusal = z.object({ code: z.string(), message: z.string() }).describe('An error. Show its message to the user.');

/** The OpenAPI document of the given routes. They are put on an app of their own, which serves nothing. */
export async function describeApi(routes: RouteOptions[]): Promise<object> {
  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Visual Ai Answer', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: { ...schema, security: route.route.config?.public ? [] : [{ session: [] }] } };
    },
  });
  for (const { method, url, schema, config, handler } of routes) {
    const response = { ...(schema?.replies ?? (schema?.response as object | undefined)), default: refusal };
    if (method !== 'HEAD') app.route({ method, url, schema: { ...schema, response }, config, handler });
  }
  await app.ready();
  return app.swagger();
}
