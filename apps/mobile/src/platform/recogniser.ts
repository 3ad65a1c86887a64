import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

export type ListeningFailure = ExpoSpeechRecognitionErrorCode;

export interface Heard {
  settled: string;
  /** The latest words, which the recogniser may still change. */
  guess: string;
}

interface Listener {
  onHeard: (heard: Heard) => void;
  /** How loud the voice is, from 0 to 1. */
  onLevel: (level: number) => void;
  /** Called once, unless the listening is cancelled. Words heard before a failure are kept. */
  onEnd: (words: string, failure?: ListeningFailure) => void;
}

export type Listening = ReturnType<typeof listen>;

/** An iPhone always has a recogniser. It calls it unavailable while it has no network, which is said when it is tried. */
export const canListen = () => Platform.OS === 'ios' || recogniser.isRecognitionAvailable();

/** Only iOS refuses a locale that is not on its list, such as English with the region Germany. */
async function requiredLocales(): Promise<string[] | undefined> {
  return Platform.OS === 'ios' ? (await recogniser.getSupportedLocales({})).locales : undefined;
}

/** The library leaves its audio session open, and other apps' music stays paused until that is closed. */
function giveAudioBackAtEnd(): void {
  const ending = recogniser.addListener('end', () => {
    ending.remove();
    try {
      recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // It is already in use again.
    }
  });
}

/** Listens until the speaker pauses. `localeFrom` is given the locales to choose from, where the system has such a list. */
export function listen(localeFrom: (supported?: string[]) => string, { onHeard, onLevel, onEnd }: Listener) {
  let heard: Heard = { settled: '', guess: '' };
  let state: 'starting' | 'listening' | 'stopping' | 'ended' = 'starting';

  const subscriptions = [
    recogniser.addListener('start', () => {
      if (state === 'starting') state = 'listening';
    }),
    recogniser.addListener('result', ({ results: [best], isFinal }) => {
      if (!best || state === 'ended') return;
      const { settled } = heard;
      heard = isFinal ? { settled: settled + best.transcript, guess: '' } : { settled, guess: best.transcript };
      onHeard(heard);
      // A browser reports no volume, so new words stand for it.
      if (Platform.OS === 'web') onLevel(1);
    }),
    recogniser.addListener('volumechange', ({ value }) => onLevel(Math.min(1, Math.max(0, value / 10)))),
    // Not every error is followed by an end, and an end before the start is that of an earlier listening.
    recogniser.addListener('error', ({ error }) => error !== 'aborted' && end(error)),
    recogniser.addListener('end', () => state !== 'starting' && end('no-speech')),
  ];

  function close(): void {
    state = 'ended';
    for (const subscription of subscriptions) subscription.remove();
  }

  function end(failure?: ListeningFailure): void {
    if (state === 'ended') return;
    const words = (heard.settled + heard.guess).trim();
    const isSilenceMeant = failure === 'no-speech' && (words !== '' || state === 'stopping');
    close();
    onEnd(words, isSilenceMeant ? undefined : failure);
  }

  async function begin(): Promise<void> {
    // A browser asks for the microphone as it starts.
    if (Platform.OS !== 'web' && !(await recogniser.requestPermissionsAsync()).granted) return end('not-allowed');
    const lang = localeFrom(await requiredLocales());
    if (state === 'ended') return;
    if (Platform.OS === 'ios') giveAudioBackAtEnd();
    recogniser.start({
      lang,
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    });
  }
  begin().catch(() => end('unknown'));

  /** Ends at once, with the words so far. */
  function cutShort(): void {
    if (state === 'ended') return;
    end();
    recogniser.abort();
  }

  return {
    cutShort,
    /** Waits for the last words. Asked twice, it waits no longer. */
    stop(): void {
      if (state !== 'listening') return cutShort();
      state = 'stopping';
      recogniser.stop();
    },
    cancel(): void {
      if (state === 'ended') return;
      close();
      recogniser.abort();
    },
  };
}
