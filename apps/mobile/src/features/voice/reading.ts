import * as Speech from 'expo-speech';
import { create } from 'zustand';
import { toast } from '../../ui';
import { voiceFor } from './language';
import { createSentenceTaker, type Sentence } from './sentences';

export interface Script {
  /** What there is to read by now, and whether more is to come. */
  current: () => { sentences: Sentence[]; isGrowing: boolean };
  /** Calls back whenever that may have changed, until the returned function is called. */
  subscribe?: (onChange: () => void) => () => void;
  /** For sentences that name none. */
  language: string;
}

/** The id of what is being read aloud. The device has one voice, so a new reading ends the one before. */
export const useReading = create<{ id?: string; end?: () => void }>(() => ({}));

/** With an id, only that reading is silenced. */
export function silence(only?: string): void {
  const { id, end } = useReading.getState();
  if (!end || (only !== undefined && only !== id)) return;
  end();
  void Speech.stop();
}

/** Reads one sentence at a time, each taken from the script as it is by then. */
export function readAloud(id: string, script: Script): void {
  silence();
  const takeNext = createSentenceTaker();
  let state: 'waiting' | 'speaking' | 'ended' = 'waiting';
  const unsubscribe = script.subscribe?.(goOn);

  function end(): void {
    if (state === 'ended') return;
    state = 'ended';
    unsubscribe?.();
    useReading.setState({}, true);
  }

  function goOn(): void {
    if (state !== 'waiting') return;
    const { sentences, isGrowing } = script.current();
    const sentence = takeNext(sentences);
    if (!sentence) return isGrowing ? undefined : end();
    state = 'speaking';
    Speech.speak(sentence.text, {
      language: voiceFor(sentence.language ?? script.language),
      // The app's own audio session would be muted by an iPhone's silent switch.
      useApplicationAudioSession: false,
      onDone() {
        if (state === 'speaking') state = 'waiting';
        goOn();
      },
      onStopped: end,
      onError() {
        if (state !== 'ended') toast('This device could not read it aloud');
        end();
      },
    });
  }

  useReading.setState({ id, end });
  goOn();
}
