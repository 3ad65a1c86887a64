import type { Trip } from '@visual-ai-answer/contract';
import { useEffect, useEffectEvent } from 'react';
import { useConnection, useStoredValue } from '../../../data';
import { useEdits } from './use-edits';

/** A picked currency shows at once, and waits on the device until the server has stored it with the trip. */
export function useCurrency({ id, answerId, currency }: Trip, isFinished: boolean): [string, (code: string) => void] {
  const [picked, pick] = useStoredValue<string | undefined>(`draft:trip-currency:${id}`, undefined);
  const connection = useConnection();
  const { send } = useEdits(answerId);
  const settle = useEffectEvent((code: string, isStored: boolean) => {
    if (isStored) pick(undefined);
    else void send({ type: 'currency', currency: code });
  });
  useEffect(() => {
    if (picked && isFinished && connection !== 'offline') settle(picked, picked === currency);
  }, [connection, currency, isFinished, picked]);
  return [picked ?? currency, pick];
}
