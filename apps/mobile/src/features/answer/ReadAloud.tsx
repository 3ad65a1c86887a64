import { useIsFocused } from '@react-navigation/native';
import * as Speech from 'expo-speech';
import Square from 'lucide-react-native/icons/square';
import Volume from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { IconButton, toast } from '../../ui';

interface Props {
  wordsOf: () => string;
  /** A BCP 47 tag, for words that are not in the device's language. */
  language?: string;
}

export function ReadAloud({ wordsOf, language }: Props) {
  const [speaking, setSpeaking] = useState(false);
  const focused = useIsFocused();
  if (speaking && !focused) setSpeaking(false);
  const words = speaking ? wordsOf() : undefined;

  useEffect(() => {
    if (!words) return;
    let current = true;
    const end = () => {
      if (current) setSpeaking(false);
    };
    const fail = () => {
      if (current) toast('This device has no voice to read with');
      end();
    };
    // The app's own audio session would be muted by an iPhone's silent switch.
    const options = { language, useApplicationAudioSession: false, onStopped: end, onError: fail };
    // Line by line, since Android refuses long utterances.
    const lines = words.split('\n').filter(Boolean);
    lines.forEach((line, index) =>
      Speech.speak(line, { ...options, onDone: index === lines.length - 1 ? end : undefined }),
    );
    return () => {
      current = false;
      void Speech.stop();
    };
  }, [words, language]);

  return (
    <IconButton
      quiet
      icon={speaking ? Square : Volume}
      label={speaking ? 'Stop reading' : 'Read aloud'}
      onPress={() => setSpeaking(!speaking)}
    />
  );
}
