import { useIsFocused } from '@react-navigation/native';
import { whereSoundGoes } from '@visual-ai-answer/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useStoredValue } from '../../data';
import { canListen, listen, type Heard, type Listening, type ListeningFailure } from '../../platform/recogniser';
import { announce, confirm, ease, haptics } from '../../ui';
import { deviceLocales, useUsersLanguage } from './language';
import { speechLocale } from './locales';
import { silence } from './reading';

export type Dictation = ReturnType<typeof useDictation>;

const nothingHeard = 'Nothing was heard. Tap the microphone and speak.';
const messages: Partial<Record<ListeningFailure, string>> = {
  'no-speech': nothingHeard,
  'speech-timeout': nothingHeard,
  'not-allowed': Platform.select({
    ios: 'To ask by voice, allow the microphone and speech recognition.',
    android: 'To ask by voice, allow the microphone.',
    default: 'To ask by voice, allow the microphone for this site in your browser.',
  }),
  network: 'Speech recognition needs a connection. You can type instead.',
  'service-not-allowed': 'Speech recognition is switched off or out of reach. You can type instead.',
  'language-not-supported': 'This device cannot recognise speech in your language.',
  'audio-capture': 'The microphone cannot be used just now.',
};

const notice = {
  title: 'Ask with your voice?',
  message: `${Platform.select(whereSoundGoes)} This app’s server never gets the sound, only the words that you send.`,
  action: 'Start listening',
};

/** The microphone. `onWords` gets what was said once the speaker pauses or stops it. */
export function useDictation(onWords: (words: string) => void) {
  const language = useUsersLanguage();
  const isOnScreen = useIsFocused();
  const [isTold, setTold] = useStoredValue('voice:told', false);
  const [isAvailable] = useState(canListen);
  const [level] = useState(() => new Animated.Value(0));
  const [heard, setHeard] = useState<Heard>();
  const [failure, setFailure] = useState<ListeningFailure>();
  const listening = useRef<Listening>(undefined);
  const isListening = heard !== undefined;

  const begin = useEffectEvent((onEnd: (words: string, failed?: ListeningFailure) => void) =>
    listen((supported) => speechLocale(language(), deviceLocales(), supported), {
      onHeard: setHeard,
      onLevel: (loudness) => Animated.sequence([ease(level, loudness, 100), ease(level, 0, 900)]).start(),
      onEnd,
    }),
  );
  const finish = useEffectEvent((words: string, failed?: ListeningFailure) => {
    setHeard(undefined);
    setFailure(failed);
    if (!words) return;
    onWords(words);
    // Said only now, or the microphone would hear the screen reader.
    announce(words);
  });

  useEffect(() => {
    if (!isListening) return;
    listening.current = begin((words, failed) => finish(words, failed));
    return listening.current.cancel;
  }, [isListening]);

  useEffect(() => {
    if (!isOnScreen) listening.current?.cutShort();
  }, [isOnScreen]);

  async function start(): Promise<void> {
    if (!isTold && !(await confirm(notice))) return;
    setTold(true);
    silence();
    haptics.tap();
    setFailure(undefined);
    setHeard({ settled: '', guess: '' });
  }

  return {
    isAvailable,
    /** Set while the microphone is on. */
    heard,
    level,
    problem: failure && {
      message: messages[failure] ?? 'Speech recognition stopped. Try again.',
      needsPermission: failure === 'not-allowed',
    },
    dismissProblem: () => setFailure(undefined),
    start: () => void start(),
    stop: () => listening.current?.stop(),
    cutShort: () => listening.current?.cutShort(),
  };
}
