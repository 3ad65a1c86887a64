import { asTyped, limits } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { Button, Field } from '../../ui';

/** The way in when the tries at the short code are used up, which a stranger can do. */
export function LongCodeField({ busy, onEnter }: { busy: boolean; onEnter: (code: string) => void }) {
  const [typed, setTyped] = useState('');
  const code = asTyped(typed).replace(/\D/g, '');
  return (
    <>
      <Field
        label="Long code"
        hint="It ends your latest message, and works at once. If there is none, resend the code."
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
      />
      {code.length === limits.longCodeDigits && (
        <Button label="Sign in with the long code" busy={busy} onPress={() => onEnter(code)} />
      )}
    </>
  );
}
