import { withoutQualifier } from '../../../engine/places/names.ts';
import type { Document } from '../../../engine/retrieve/document.ts';
import type { Story } from '../stories/story.ts';

/** Follow-ups that the story's own reports or the library can answer. */
export function suggestionsFor({ reports }: Story, background: Document[]): string[] {
  const onTheStory = [
    ...(reports.length > 1 ? ['What is the latest on this?'] : []),
    'What led to this?',
    'What happens next?',
  ];
  const onItsSubjects = background.map(({ title }) => `Tell me about ${withoutQualifier(title)}`);
  return [...onTheStory.slice(0, 3 - onItsSubjects.length), ...onItsSubjects];
}
