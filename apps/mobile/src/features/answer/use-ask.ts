import type { RequestOf } from '@visual-ai-answer/contract';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useData, useStoredValue, type DraftKey, type RequestFailure } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { haptics } from '../../ui';
import type { Composing, Message } from '../composer/use-composer';
import { useDraftFiles } from '../composer/use-draft-files';
import { silence } from '../voice/reading';
import { useReadAnswer, useSpokenAnswers } from '../voice/use-read-answer';
import { useDraft } from './use-draft';

type Options = Pick<RequestOf<'ask'>, 'sites' | 'depth' | 'attachments'> & { spoken?: boolean };

/** Starts an answer and opens it, or resolves to why it could not. Offline it still tries, for the cache's sake. */
export function useAsk(parentId?: string) {
  const { answers, open } = useData();
  const navigation = useAppNavigation();
  const readAnswer = useReadAnswer();
  const [spokenAnswers] = useSpokenAnswers();
  const pending = useRef<Promise<RequestFailure | undefined>>(undefined);

  async function ask(text: string, { spoken, ...options }: Options): Promise<RequestFailure | undefined> {
    // A follow-up keeps to the sites of the question before it, and says so too.
    const before = parentId ? open.get(parentId)?.request : undefined;
    const sites = options.sites ?? (before?.kind === 'ask' ? before.sites : undefined);
    const started = await answers.start({ ...options, kind: 'ask', text, parentId, sites });
    haptics[started.ok ? 'tap' : 'error']();
    if (!started.ok) return started.failure;
    // The send button leaves the field focused, and its keyboard would cover the answer.
    Keyboard.dismiss();
    navigation.navigate('Answer', { id: started.value });
    // A report comes minutes later, when a voice would startle.
    if (spoken && spokenAnswers === 'aloud' && options.depth !== 'deep') readAnswer(started.value);
    else silence();
    return undefined;
  }

  // A double tap asks once.
  return (text: string, options: Options = {}) =>
    (pending.current ??= ask(text, options).finally(() => (pending.current = undefined)));
}

/** What the ask bar and the follow-up bar share. What is unsent is kept on the device under `draftKey`. */
export function useAskField(draftKey: DraftKey, parentId?: string) {
  const ask = useAsk(parentId);
  const [text, onChangeText] = useDraft(draftKey);
  const files = useDraftFiles(draftKey, 'ask');
  const [sites, setSites] = useStoredValue<string[] | undefined>(`${draftKey}:sites`, undefined);
  const [isDeep, setDeep] = useState(false);

  async function onSend({ text: question, ...message }: Message) {
    const failure = await ask(question, { ...message, sites, depth: isDeep ? 'deep' : undefined });
    if (failure) return failure;
    setDeep(false);
    if (sites) setSites(undefined);
    return undefined;
  }

  return {
    composing: { text, onChangeText, files, onSend } satisfies Composing,
    deep: { isOn: isDeep, onChange: setDeep },
    sites: sites ?? [],
    setSites: (chosen: string[]) => setSites(chosen.length > 0 ? chosen : undefined),
  };
}
