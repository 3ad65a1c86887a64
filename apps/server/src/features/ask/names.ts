import { bareTitle } from '../../evidence/library/classify.ts';
import type { Subject } from '../../evidence/types.ts';

/** A title as its own text writes it inside a sentence: "the Roman Empire", "photosynthesis", "Lisbon". */
export function nameInSentence({ title, lead }: Pick<Subject, 'title' | 'lead'>): string {
  const name = bareTitle(title);
  const lower = name.toLowerCase();
  if (lead.startsWith(`The ${name}`) && name !== 'Earth') return `the ${name}`;
  const [, article] = /^(An?|The) /.exec(lead) ?? [];
  if (article && lead.startsWith(`${article} ${lower}`)) return `${article.toLowerCase()} ${lower}`;
  const timesOf = (form: string) => lead.split(` ${form}`).length - lead.split(`. ${form}`).length;
  return timesOf(lower) > timesOf(name) ? lower : name;
}
