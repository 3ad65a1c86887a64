import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useData } from '../../data';
import { confirm, toast } from '../../ui';
import { useDraft } from '../answer/use-draft';
import type { Passage, SkillResult } from './use-result';

export type HandEdit = ReturnType<typeof useHandEdit>;

/** Editing a result in place. What is typed stays on the device until it is saved or discarded. */
export function useHandEdit(answerId: string, result: SkillResult) {
  const { drafts } = useData();
  const [unsaved, keep] = useDraft(`draft:hand-edit:${answerId}`);
  const [typed, setTyped] = useState<string>();
  const [selection, select] = useState<Passage>();
  const text = typed ?? (unsaved || undefined);

  function close() {
    Keyboard.dismiss();
    setTyped(undefined);
    select(undefined);
    keep('');
  }

  async function save(passage?: Passage) {
    if (text === undefined) return;
    const saved = text === result.text ? undefined : await drafts.rewrite(answerId, { text });
    if (saved && !saved.ok) return toast(saved.failure.message, { tone: 'error' });
    close();
    result.showChanges(false);
    result.selectPassage(text, passage);
  }

  async function cancel() {
    const question = { title: 'Discard your changes?', action: 'Discard', destructive: true };
    if (text === result.text || (await confirm(question))) close();
  }

  return {
    /** Undefined while nothing is being edited. */
    text,
    hasSelection: Boolean(selection && text?.slice(selection.start, selection.end).trim()),
    open: () => setTyped(result.text),
    type(next: string) {
      setTyped(next);
      keep(next);
    },
    select,
    save: () => void save(),
    rewriteSelection: () => void save(selection),
    cancel: () => void cancel(),
  };
}
