import type { FastifySchema } from 'fastify';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifySchema {
    /** Like `response`, but only for the OpenAPI document: the reply is not checked against it. */
    replies?: Record<number, unknown>;
  }
}

export const noContent: FastifySchema['replies'] = { 204: z.undefined().describe('Done') };

export function contentOfType(type: string): FastifySchema['replies'] {
  return { 200: { description: type, content: { [type]: { schema: z.unknown() } } } };
}
