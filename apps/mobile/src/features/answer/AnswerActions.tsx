import { useIsFocused } from '@react-navigation/native';
import type { Answer } from '@visual-ai-answer/contract';
import { setStringAsync } from 'expo-clipboard';
import * as Speech from 'expo-speech';
import Copy from 'lucide-react-native/icons/copy';
import Square from 'lucide-react-native/icons/square';
import Volume from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { answerInWords } from '../../blocks/words';
import { Chip, space, toast } from '../../ui';
import { ReportButton } from '../privacy/ReportButton';

function ReadAloud({ answer }: { answer: Answer }) {
  const [speaking, setSpeaking] = useState(false);
  const focused = useIsFocused();
  if (speaking && !focused) setSpeaking(false);
  const words = speaking ? answerInWords(answer) : undefined;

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
    // Line by line, since Android refuses long utterances.
    const lines = words.split('\n').filter(Boolean);
    lines.forEach((line, index) =>
      Speech.speak(line, { onStopped: end, onError: fail, onDone: index === lines.length - 1 ? end : undefined }),
    );
    return () => {
      current = false;
      void Speech.stop();
    };
  }, [words]);

  return (
    <Chip
      icon={speaking ? Square : Volume}
      label={speaking ? 'Stop reading' : 'Read aloud'}
      onPress={() => setSpeaking(!speaking)}
    />
  );
}

export function AnswerActions({ answer }: { answer: Answer }) {
  async function copy() {
    const sources = answer.sources.map(({ title, url }) => `${title}: ${url}`);
    const copied = await setStringAsync([answerInWords(answer), '', ...sources].join('\n').trim());
    toast(copied ? 'Copied' : 'The answer could not be copied', { tone: copied ? 'success' : 'error' });
  }
  return (
    <View style={styles.actions}>
      <ReadAloud answer={answer} />
      <Chip icon={Copy} label="Copy" onPress={() => void copy()} />
      <ReportButton answerId={answer.id} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
