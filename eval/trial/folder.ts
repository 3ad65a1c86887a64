import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { z } from 'zod';

export const pictureSchema = z.object({ shows: z.string(), kind: z.enum(['photo', 'logo', 'banner']).catch('photo') });
export type WrittenPicture = z.infer<typeof pictureSchema>;

const pageSchema = z.object({
  url: z.url(),
  title: z.string(),
  date: z.string().nullish(),
  text: z.string(),
  picture: pictureSchema.nullish(),
});
export type WrittenPage = z.infer<typeof pageSchema>;

const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  locale: z.string().default('en-US'),
  timeZone: z.string().default('UTC'),
  parent: z.string().nullish(),
  file: z.object({ name: z.string(), text: z.string() }).nullish(),
  link: pageSchema.nullish(),
  results: z.array(pageSchema).default([]),
});
export type Question = z.infer<typeof questionSchema>;

/** Without an extract, Wikipedia has no such article. */
const articleSchema = z.object({
  title: z.string(),
  extract: z.string().nullish(),
  point: z.object({ lat: z.number(), lon: z.number(), type: z.string().optional() }).nullish(),
  picture: pictureSchema.nullish(),
});
export type WrittenArticle = z.infer<typeof articleSchema>;

export type Folder = ReturnType<typeof openFolder>;

/** A trial's questions, what others have written for it, and what it asks of them. */
export function openFolder(root: string) {
  const path = (name: string) => join(root, name);
  const rowsOf = <Row>(pattern: string, schema: z.ZodType<Row>) =>
    globSync(path(pattern))
      .sort()
      .flatMap((file) => readFileSync(file, 'utf8').split('\n').filter(Boolean))
      .map((line) => schema.parse(JSON.parse(line)));

  const threads: Question[][] = [];
  for (const question of rowsOf('questions*.jsonl', questionSchema)) {
    const thread = threads.find((each) => each.some(({ id }) => id === question.parent));
    if (thread) thread.push(question);
    else threads.push([question]);
  }

  return {
    threads,
    articles: rowsOf('wikipedia*.jsonl', articleSchema),
    read: (name: string) => (existsSync(path(name)) ? readFileSync(path(name), 'utf8') : undefined),
    remove: (name: string) => rmSync(path(name), { recursive: true, force: true }),
    write(name: string, content: string | Uint8Array) {
      mkdirSync(dirname(path(name)), { recursive: true });
      writeFileSync(path(name), content);
    },
  };
}
