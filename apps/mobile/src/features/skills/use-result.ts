import { correctionsOf, draftOf, plainText, skills, type Refinement, type Version } from '@visual-ai-answer/contract';
import { useState } from 'react';
import type { LocalAnswer } from '../../data';

export type SkillResult = ReturnType<typeof useResult>;
export type Passage = NonNullable<Refinement['passage']>;

/** What the user has picked in or behind a text. It lapses when that text changes. */
interface Focus {
  text: string;
  version?: number;
  passage?: Passage;
}

/** A skill's answer as the screen shows and copies it. */
export function useResult(answer: LocalAnswer | undefined) {
  const [picked, pick] = useState<Focus>();
  const [showsChanges, showChanges] = useState(false);

  const view = answer?.request.kind === 'skill' ? skills[answer.request.skill].view : undefined;
  const draft = answer ? draftOf(answer) : { text: '' };
  const versions: Version[] = [...(draft.versions ?? []), draft];
  const focus = picked?.text === draft.text ? picked : undefined;
  const version = focus?.version ?? versions.length - 1;
  const isLatest = version === versions.length - 1;
  const { text } = versions[version] ?? draft;

  return {
    view,
    text,
    versions,
    version,
    isLatest,
    passage: focus?.passage,
    /** The version before this one, while the changes from it are shown. */
    comparedWith: showsChanges ? versions[version - 1]?.text : undefined,
    corrections: answer && isLatest ? correctionsOf(answer) : undefined,
    plainWords: () => (view === 'markdown' || view === 'ideas' ? plainText(text, { cited: false }) : text),
    showChanges,
    showVersion: (index?: number) => pick({ text: draft.text, version: index }),
    selectPassage: (within: string, passage?: Passage) => pick({ text: within, passage }),
  };
}
