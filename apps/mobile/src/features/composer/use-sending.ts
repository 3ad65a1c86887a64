import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { RequestFailure } from '../../data';
import type { DraftFiles } from './use-draft-files';

interface Options {
  files?: DraftFiles;
  /** An answer is being written, and the message waits for its end. */
  mustWait: boolean;
  deliver: (attachments: string[] | undefined) => Promise<RequestFailure | undefined>;
}

/** Most messages are taken at once, and a spinner would only flash. */
const SLOW_MS = 250;

/** Sends a message once its files are read and the answer before it has ended. Until then it can be held back. */
export function useSending({ files, mustWait, deliver }: Options) {
  const [isWaiting, setWaiting] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();
  const [isSlow, setSlow] = useState(false);
  const isDelivering = useRef(false);

  async function deliverOnce(attachments?: string[]): Promise<void> {
    if (isDelivering.current) return;
    isDelivering.current = true;
    const slowing = setTimeout(() => setSlow(true), SLOW_MS);
    const outcome = await deliver(attachments).finally(() => {
      isDelivering.current = false;
      clearTimeout(slowing);
      setSlow(false);
    });
    setFailure(outcome);
  }

  const readFiles = useEffectEvent(async () => files?.ids());
  const deliverLatest = useEffectEvent(deliverOnce);
  useEffect(() => {
    if (!isWaiting || mustWait) return;
    let isWanted = true;
    void readFiles().then((ids) => {
      if (!isWanted) return;
      setWaiting(false);
      if (ids && !ids.ok) setFailure(ids.failure);
      else void deliverLatest(ids?.value);
    });
    return () => void (isWanted = false);
  }, [isWaiting, mustWait]);

  return {
    isWaiting,
    isSlow,
    failure,
    send() {
      setFailure(undefined);
      if (mustWait || files?.items.length) setWaiting(true);
      else void deliverOnce();
    },
    holdBack() {
      setWaiting(false);
      setFailure(undefined);
    },
  };
}
