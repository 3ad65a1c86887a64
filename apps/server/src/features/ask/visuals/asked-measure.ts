import type { BlockOf } from '@visual-ai-answer/contract';
import { nameKey, terms } from '../../../text/words.ts';
import { nameInSentence } from '../names.ts';
import type { SourceList } from '../source-list.ts';
import { claimBlock } from '../text-block.ts';
import { measuresOf } from './measures.ts';
import type { Scene } from './scene.ts';

/** All that a question says besides the name, and the measures that answer it, best first. */
const wordings = new Map(
  (
    [
      ['people live, population, inhabitants', ['Population']],
      ['big, large, size', ['Diameter', 'Area']],
      ['tall, high, height', ['Height', 'Elevation']],
      ['long, length', ['Length']],
      ['deep, depth', ['Depth']],
      ['hot, cold, temperature', ['Mean temperature']],
      ['far sun, distance sun', ['Distance from the Sun']],
    ] as const
  ).flatMap(([said, labels]) => said.split(', ').map((words) => [terms(words).join(' '), labels] as const)),
);

/** "How big is Jupiter", answered from what is known of the one thing that it names. */
export function askedMeasure({ subjects, findings }: Scene, sources: SourceList): BlockOf<'text'> | undefined {
  const [subject, another] = subjects;
  if (!subject?.named || another) return undefined;
  const rest = terms(nameKey(findings.question.text).replace(nameKey(subject.title), ''));
  const labels: readonly string[] = wordings.get(rest.join(' ')) ?? [];
  const [measure] = labels.flatMap((label) => measuresOf(subject).filter((each) => each.label === label));
  if (!measure) return undefined;

  const { from, label, value, sentence } = measure;
  sources.add({ ...from, text: sentence });
  const shown = `The ${label.charAt(0).toLowerCase()}${label.slice(1)} of ${nameInSentence(subject)} is **${value}**`;
  const claim = sources.cite(from.url, sentence, shown);
  return claim && claimBlock({ ...claim, text: `${claim.text}.` });
}
