import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useConnection, useData, type RequestFailure } from '../../data';
import type { ConnectionState } from '../../data/api/connection';
import { withWords } from '../voice/LiveWords';
import { useDictation } from '../voice/use-dictation';
import type { Problem } from './StatusLine';
import type { DraftFiles } from './use-draft-files';
import { useFocusWithin } from './use-focus-within';
import { usePicking } from './use-picking';
import { useSending } from './use-sending';

export interface Message {
  text: string;
  attachments?: string[];
  /** Whether any of it was said rather than typed. */
  spoken: boolean;
}

export interface Composing {
  text: string;
  onChangeText: (text: string) => void;
  /** Without them there is no paperclip. */
  files?: DraftFiles;
  /** A failure is shown and the message stays; otherwise it is cleared. Leave it out to bring a button of your own. */
  onSend?: (message: Message) => Promise<RequestFailure | undefined>;
  /** Give it while an answer is being written. A message that is sent meanwhile waits for its end. */
  onStop?: () => void;
}

const outages: Partial<Record<ConnectionState, Problem>> = {
  offline: { icon: WifiOff, message: "You're offline" },
  unreachable: { icon: CloudOff, message: 'No connection to the server' },
};

/** What the composer does, apart from how it is laid out. */
export function useComposer({ text, onChangeText, files, onSend, onStop }: Composing) {
  const connection = useConnection();
  const [wasSpoken, setSpoken] = useState(false);
  const focus = useFocusWithin();
  const picking = usePicking(files);
  const items = files?.items ?? [];
  const spoken = wasSpoken && text !== '';
  const stalled = useStore(useData().uploads.transfers, (all) => items.map(({ id }) => all[id]?.failure).find(Boolean));

  const dictation = useDictation((words) => {
    onChangeText(withWords(text, words));
    setSpoken(true);
  });

  const sending = useSending({
    files,
    mustWait: onStop !== undefined,
    async deliver(attachments) {
      const failure = await onSend?.({ text, attachments, spoken });
      if (failure) return failure;
      onChangeText('');
      setSpoken(false);
      files?.release();
      dictation.dismissProblem();
      picking.stopChoosing();
      focus.leave();
      return undefined;
    },
  });

  function problemOf(): Problem | undefined {
    const refusal = items.find((item) => item.refusal)?.refusal;
    if (picking.isHovering) return { icon: Paperclip, message: 'Drop to attach' };
    if (dictation.problem) return dictation.problem;
    if (sending.isWaiting && onStop) return { icon: Clock, message: 'Will be sent when this answer ends' };
    if (sending.isWaiting && items.some((item) => !item.attachment && !item.refusal)) {
      return { icon: Clock, message: 'Will be sent when your files are read' };
    }
    // A tap on Send turns the muted line red, for as long as the device is offline.
    if (sending.failure?.kind === 'offline' && connection === 'offline') return sending.failure;
    const failure = [sending.failure, stalled].find((other) => other && other.kind !== 'offline');
    const fault = failure ?? files?.problem ?? (refusal ? { message: refusal } : undefined);
    return fault ?? (onSend && outages[connection]);
  }

  return {
    dictation,
    picking,
    sending,
    focus,
    problem: problemOf(),
    hasInput: text !== '' || items.length > 0,
    isInUse:
      focus.isFocused ||
      spoken ||
      items.length > 0 ||
      picking.isChoosing ||
      sending.isWaiting ||
      dictation.heard !== undefined,

    type(typed: string) {
      onChangeText(typed);
      if (!typed) setSpoken(false);
      sending.holdBack();
      dictation.dismissProblem();
      picking.stopChoosing();
      files?.setProblem(undefined);
    },
    speak() {
      Keyboard.dismiss();
      focus.leave();
      sending.holdBack();
      picking.stopChoosing();
      dictation.start();
    },
    removeFile(id: string) {
      sending.holdBack();
      files?.remove(id);
    },
  };
}
