import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { watchShares, type Shared } from '../../platform/incoming-share';
import type { Composing } from '../composer/use-composer';
import { withWords } from '../voice/LiveWords';

const unreadable = { message: 'What was shared did not arrive. Attach it with the paperclip.' };

/** Adds what another app shares to this draft, and shows Home. Nothing is asked until the user sends it. */
export function useIncomingShare({ text, onChangeText, files }: Composing): void {
  const navigation = useAppNavigation();
  const receive = useEffectEvent((shared: Shared) => {
    navigation.popTo('Tabs', { screen: 'Ask' });
    files?.setProblem(shared.text || shared.files.length > 0 ? undefined : unreadable);
    files?.add(shared.files);
    if (shared.text) onChangeText(withWords(text, shared.text));
  });
  useEffect(() => watchShares((shared) => receive(shared)), []);
}
