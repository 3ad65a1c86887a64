import { applyEdits, findEdits, readIdeas, skills, type Edit } from '@visual-ai-answer/contract';
import { useStoredValue, type LocalAnswer } from '../../data';

export interface ReviewedEdit extends Edit {
  accepted: boolean;
}

const NONE: number[] = [];

/** Drops the marks for bold and headings, and keeps line breaks and lists. */
const withoutMarks = (markdown: string) => markdown.replace(/\*\*|^#{1,6} /gm, '');

export type SkillResult = ReturnType<typeof useResult>;

/** A skill's answer as the screen shows and copies it. */
export function useResult(answer: LocalAnswer | undefined) {
  // Where the edits start that the user has turned the other way.
  const [turned, setTurned] = useStoredValue(`draft:edits:${answer?.id}`, NONE);
  const request = answer?.request.kind === 'skill' ? answer.request : undefined;
  const view = request && skills[request.skill].view;
  const payload = answer?.blocks.find((block) => block.type === 'text')?.payload;
  const text = payload?.text ?? '';
  const original = request?.text ?? '';

  const found =
    view === 'edits' && answer?.status === 'complete'
      ? findEdits(original, payload?.proposed ?? text, payload?.names)
      : undefined;
  const edits = found?.map((edit): ReviewedEdit => ({
    ...edit,
    accepted: !edit.touches !== turned.includes(edit.start),
  }));
  const corrected =
    edits &&
    applyEdits(
      original,
      edits.filter(({ accepted }) => accepted),
    );

  return {
    view,
    text,
    original,
    edits,
    ideas: view === 'ideas' ? readIdeas(text) : [],
    forClipboard: corrected ?? (view === 'markdown' || view === 'ideas' ? withoutMarks(text) : text),
    turn({ start }: Edit) {
      setTurned(turned.includes(start) ? turned.filter((other) => other !== start) : [...turned, start]);
    },
  };
}
