import type { Answer } from '@visual-ai-answer/contract';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { answerInWords } from '../../blocks/words';
import { Chip, copy, space } from '../../ui';
import { ReportButton } from '../privacy/ReportButton';
import { ReadAloud } from './ReadAloud';

function withSources(answer: Answer): string {
  const sources = answer.sources.map(({ title, url }) => `${title}: ${url}`);
  return [answerInWords(answer), '', ...sources].join('\n').trim();
}

export function AnswerActions({ answer }: { answer: Answer }) {
  return (
    <View style={styles.actions}>
      <ReadAloud wordsOf={() => answerInWords(answer)} />
      <Chip icon={Copy} label="Copy" onPress={() => void copy(withSources(answer))} />
      <ReportButton answerId={answer.id} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
