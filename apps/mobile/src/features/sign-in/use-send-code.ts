import type { Address } from '@visual-ai-answer/contract';
import { useState } from 'react';
import type { z } from 'zod';
import { useData } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { haptics } from '../../ui';

/** A field for an address: checks it by the rule that the server uses, asks for a code and opens Code entry. */
export function useSendCode(schema: z.ZodType<string, string>, toAddress: (value: string) => Address) {
  const navigation = useAppNavigation();
  const { session } = useData();
  const [value, setValue] = useState('');
  const [error, setError] = useState<string>();
  // Someone else may have asked for this address's codes, and the latest of those works.
  const [capped, setCapped] = useState<Address>();
  const [busy, setBusy] = useState(false);

  function refuse(message?: string) {
    haptics.error();
    setError(message);
  }

  async function send() {
    if (busy) return;
    const read = schema.safeParse(value);
    if (!read.success) return refuse(read.error.issues[0]?.message);
    const address = toAddress(read.data);
    setBusy(true);
    const sent = await session.requestCode(address);
    setBusy(false);
    setCapped(!sent.ok && sent.failure.kind === 'rateLimited' ? address : undefined);
    if (sent.ok) navigation.navigate('Code', { address });
    else refuse(sent.failure.message);
  }

  const submit = () => void send();
  const onChangeText = (typed: string) => {
    setValue(typed);
    setError(undefined);
    setCapped(undefined);
  };
  return {
    field: { value, error, onChangeText, onSubmitEditing: submit, autoFocus: true, enterKeyHint: 'send' } as const,
    button: { label: 'Send code', busy, onPress: submit },
    skipButton: capped && {
      label: 'I already have a code',
      onPress: () => navigation.navigate('Code', { address: capped }),
    },
  };
}
