import { useRef, useState } from 'react';
import { useConnection, useData, type RequestFailure } from '../../data';
import { haptics } from '../../ui';
import { useDraft } from './use-draft';

interface Options {
  /** Unsent text is kept on the device under this key. */
  draftKey: `draft:${string}`;
  parentId?: string;
  onAsked: (answerId: string) => void;
}

/** What the ask bar and the follow-up bar share. Offline it still sends, since the answer may be in the cache. */
export function useAsk({ draftKey, parentId, onAsked }: Options) {
  const { answers } = useData();
  const offline = useConnection() === 'offline';
  const [text, setDraft] = useDraft(draftKey);
  const [failure, setFailure] = useState<RequestFailure>();
  const sending = useRef(false);

  async function send() {
    if (sending.current) return;
    sending.current = true;
    const started = await answers.start({ kind: 'ask', text, parentId }).finally(() => (sending.current = false));
    setFailure(started.ok ? undefined : started.failure);
    if (!started.ok) return haptics.error();
    haptics.tap();
    onAsked(started.value);
    setDraft('');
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
