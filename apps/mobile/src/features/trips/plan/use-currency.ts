import type { Trip } from '@visual-ai-answer/contract';
import { useEffect, useEffectEvent } from 'react';
import { useConnection, useStoredValue } from '../../../data';
import { useEdits } from './use-edits';

/** A picked currency shows at once, and waits on the device until the server has stored it with the trip. */
export function useCurrency({ id, answerId, currency }: Trip, isFinished: boolean): [string, (code: string) => void] {
  const [picked, pick] = useStoredValue<string | undefined>(`draft:trip-currency:${id}`, undefined);
  const canSend = useConnection() === 'online' && isFinished;
  const { send } = useEdits(answerId);
  const settle = useEffectEvent((code: string, isStored: boolean) => {
    if (isStored) pick(undefined);
    else void send({ type: 'currency', currency: code });
  });
  useEffect(() => {
    if (picked && canSend) settle(picked, picked === currency);
  }, [canSend, currency, picked]);
  return [picked ?? currency, pick];
}
