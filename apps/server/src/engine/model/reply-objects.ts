import type { z } from 'zod';

/** The flat JSON objects of a reply that fit a schema, whatever the model put around them: a fence, an array, remarks. */
export function objectsIn<Content>(reply: string, schema: z.ZodType<Content>): Content[] {
  return (reply.match(/\{[^{}]*\}/g) ?? []).flatMap((json) => {
    try {
      return [schema.parse(JSON.parse(json))];
    } catch {
      return [];
    }
  });
}
