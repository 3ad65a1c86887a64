import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useConnection, useData, type RequestFailure } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { haptics } from '../../ui';
import { useDraft } from './use-draft';

/** Starts an answer and opens it, or resolves to why it could not. Offline it still tries, for the cache's sake. */
export function useAsk(parentId?: string) {
  const { answers } = useData();
  const navigation = useAppNavigation();
  const pending = useRef<Promise<RequestFailure | undefined>>(undefined);

  async function ask(text: string): Promise<RequestFailure | undefined> {
    const started = await answers.start({ kind: 'ask', text, parentId });
    haptics[started.ok ? 'tap' : 'error']();
    if (!started.ok) return started.failure;
    // The send button leaves the field focused, and its keyboard would cover the answer.
    Keyboard.dismiss();
    navigation.navigate('Answer', { id: started.value });
    return undefined;
  }

  // A double tap asks once.
  return (text: string) => (pending.current ??= ask(text).finally(() => (pending.current = undefined)));
}

/** What the ask bar and the follow-up bar share. Unsent text is kept on the device under `draftKey`. */
export function useAskField(draftKey: `draft:${string}`, parentId?: string) {
  const ask = useAsk(parentId);
  const offline = useConnection() === 'offline';
  const [text, setDraft] = useDraft(draftKey);
  const [failure, setFailure] = useState<RequestFailure>();

  async function send() {
    const refusal = await ask(text);
    setFailure(refusal);
    if (!refusal) setDraft('');
  }

  return {
    text,
    setText(typed: string) {
      setDraft(typed);
      setFailure(undefined);
    },
    send: () => void send(),
    offline,
    problem: offline ? "You're offline" : failure?.kind === 'offline' ? undefined : failure?.message,
  };
}

/** Text wraps over several lines, and the return key sends it. In a browser, Shift and Enter start a new line. */
export function sendOnEnter(send: () => void) {
  return {
    multiline: true,
    enterKeyHint: 'send',
    submitBehavior: 'blurAndSubmit',
    blurOnSubmit: true, // The same, in react-native-web's words
    onSubmitEditing: send,
  } as const;
}
