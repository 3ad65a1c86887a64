import { limits } from '@visual-ai-answer/contract';
import Terminal from 'lucide-react-native/icons/terminal';
import { useState } from 'react';
import { useData, type RequestFailure } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { useServerConfig } from '../../server-config';
import { Button, haptics, Header, Notice, Screen, Text, toast, useNow } from '../../ui';
import { CodeInput } from './CodeInput';
import { LongCodeField } from './LongCodeField';

function needsNewCode(failure?: RequestFailure): boolean {
  return failure?.kind === 'refused' && ['too_many_tries', 'code_expired'].includes(failure.code);
}

function isOutOfTries(failure: RequestFailure): boolean {
  return failure.kind === 'rateLimited' || (failure.kind === 'refused' && failure.code === 'too_many_tries');
}

function Resend({ sentAt, onPress }: { sentAt: number; onPress: () => void }) {
  const waited = Math.max(0, Math.floor((useNow(500) - sentAt) / 1_000));
  const left = limits.resendSeconds - waited;
  const label = left > 0 ? `Resend code in ${left} s` : 'Resend code';
  return <Button variant="plain" label={label} disabled={left > 0} onPress={onPress} />;
}

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { address } = route.params;
  const { session } = useData();
  const sender = useServerConfig()?.codes['email' in address ? 'email' : 'phone'];
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<RequestFailure>();
  const [busy, setBusy] = useState(false);
  const [offersLong, setOffersLong] = useState(false);
  const [sentAt, setSentAt] = useState(Date.now);

  async function verify(entered: string) {
    setBusy(true);
    const result = await session.verify(address, entered);
    if (result.ok) return haptics.success();
    haptics.error();
    setBusy(false);
    setFailure(result.failure);
    // A code that the server never saw is kept for another try.
    if (result.failure.kind === 'refused') setCode('');
    if (isOutOfTries(result.failure)) setOffersLong(true);
  }

  function type(entered: string) {
    // Making the field read-only instead would close the keyboard.
    if (busy) return;
    setCode(entered);
    setFailure(undefined);
    if (entered.length === limits.codeDigits && entered !== code) void verify(entered);
  }

  async function resend() {
    const result = await session.requestCode(address);
    if (!result.ok) return toast(result.failure.message, { tone: 'error' });
    setSentAt(Date.now());
    setFailure(undefined);
    setCode('');
    toast('A new code is on its way', { tone: 'success' });
  }

  return (
    <Screen header={<Header />}>
      <Text heading={1} variant="display">
        Enter your code
      </Text>
      <Text color="muted">
        {sender === 'log' ? 'It is for ' : 'We sent it to '}
        <Text weight="semibold">{'email' in address ? address.email : address.phone}</Text> and works for 10 minutes.
      </Text>
      <CodeInput code={code} invalid={Boolean(failure)} editable={!needsNewCode(failure)} onChange={type} />
      {failure && (
        <Text role="alert" variant="callout" color="danger">
          {failure.message}
        </Text>
      )}
      {code.length === limits.codeDigits && <Button label="Sign in" busy={busy} onPress={() => void verify(code)} />}
      {offersLong && <LongCodeField busy={busy} onEnter={(long) => void verify(long)} />}
      {sender === 'log' && (
        <Notice
          tone="info"
          icon={Terminal}
          message="This server sends no messages yet. Your code is in its log, in the terminal where it was started."
        />
      )}
      <Resend sentAt={sentAt} onPress={() => void resend()} />
    </Screen>
  );
}
