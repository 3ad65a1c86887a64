import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useConnection, useData, useStoredValue, type RequestFailure } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { haptics } from '../../ui';
import { useDraft } from './use-draft';

/** Starts an answer and opens it, or resolves to why it could not. Offline it still tries, for the cache's sake. */
export function useAsk(parentId?: string) {
  const { answers, open } = useData();
  const navigation = useAppNavigation();
  const pending = useRef<Promise<RequestFailure | undefined>>(undefined);

  async function ask(text: string, chosen?: string[]): Promise<RequestFailure | undefined> {
    // A follow-up keeps to the sites of the question before it, and says so too.
    const before = parentId ? open.get(parentId)?.request : undefined;
    const sites = chosen ?? (before?.kind === 'ask' ? before.sites : undefined);
    const started = await answers.start({ kind: 'ask', text, parentId, sites });
    haptics[started.ok ? 'tap' : 'error']();
    if (!started.ok) return started.failure;
    // The send button leaves the field focused, and its keyboard would cover the answer.
    Keyboard.dismiss();
    navigation.navigate('Answer', { id: started.value });
    return undefined;
  }

  // A double tap asks once.
  return (text: string, sites?: string[]) =>
    (pending.current ??= ask(text, sites).finally(() => (pending.current = undefined)));
}

/** What the ask bar and the follow-up bar share. Unsent text is kept on the device under `draftKey`. */
export function useAskField(draftKey: `draft:${string}`, parentId?: string) {
  const ask = useAsk(parentId);
  const offline = useConnection() === 'offline';
  const [text, setDraft] = useDraft(draftKey);
  const [sites, setSites] = useStoredValue<string[] | undefined>(`${draftKey}:sites`, undefined);
  const [failure, setFailure] = useState<RequestFailure>();

  async function send() {
    const refusal = await ask(text, sites);
    setFailure(refusal);
    if (refusal) return;
    setDraft('');
    if (sites) setSites(undefined);
  }

  return {
    text,
    setText(typed: string) {
      setDraft(typed);
      setFailure(undefined);
    },
    sites: sites ?? [],
    setSites: (chosen: string[]) => setSites(chosen.length > 0 ? chosen : undefined),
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
