import { z } from 'zod';

const renamings = z
  .array(z.object({ from: z.string(), to: z.string(), tofragment: z.string().optional() }))
  .default([]);

/** The reply to `action=query`. `query` is absent when nothing was found; format version 1 keys the pages by id. */
export function pagesReply<Page extends z.ZodType>(page: Page) {
  const pages = z.union([z.array(page), z.record(z.string(), page).transform((byId) => Object.values(byId))]);
  return z
    .object({
      batchcomplete: z.unknown().optional(),
      continue: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
      query: z.object({ pages: pages.optional(), normalized: renamings, redirects: renamings }).optional(),
    })
    .refine((reply) => reply.query ?? reply.continue ?? reply.batchcomplete !== undefined)
    .transform(({ query, continue: next }) => ({
      pages: (query?.pages ?? []) as z.output<Page>[],
      /** The parameters that ask for the rest. */
      next,
      /** The title under which the reply lists a title that was asked for. A redirect to a mere section is not followed. */
      titleOf: (asked: string) =>
        [query?.normalized, query?.redirects].reduce(
          (title, list) => list?.find(({ from, tofragment }) => from === title && !tofragment)?.to ?? title,
          asked,
        ),
    }));
}

export function inGroupsOf<T>(size: number, items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}
