import { skills, type SkillInput } from '@visual-ai-answer/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';
import { useThread, type LocalAnswer } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Chip, ChipRow, IconButton, space } from '../../ui';
import { ReadAloud } from '../answer/ReadAloud';
import { counted } from '../answer/steps/wording';
import { ReportButton } from '../privacy/ReportButton';
import type { SkillResult } from './use-result';
import type { Running } from './use-running';

/** Opens the thread that starts with this piece of writing. */
function AskAbout({ answerId }: { answerId: string }) {
  const navigation = useAppNavigation();
  const questions = useThread(answerId).slice(1);
  return (
    <Button
      variant="plain"
      icon={MessageCircle}
      label={questions.length > 0 ? counted(questions.length, 'question') : 'Ask about it'}
      onPress={() => navigation.navigate('Answer', { id: questions.at(-1) ?? answerId })}
      style={styles.ask}
    />
  );
}

interface Props {
  answer: LocalAnswer;
  request: SkillInput;
  result: SkillResult;
  running: Running;
  onEdit: () => void;
}

/** What can be done with a result once it has ended. */
export function ResultActions({ answer, request, result, running, onEdit }: Props) {
  const isWhole = answer.status === 'complete';
  const { refinements } = skills[request.skill];
  return (
    <View>
      {isWhole && refinements && (
        <ChipRow>
          {refinements.map((instruction) => (
            <Chip
              key={instruction}
              icon={WandSparkles}
              label={instruction}
              onPress={() => running.refineAtOnce(instruction)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.actions}>
        <IconButton quiet icon={Pencil} label="Edit" onPress={onEdit} />
        {isWhole && <IconButton quiet icon={RotateCcw} label="Try again" onPress={running.again.refresh} />}
        <ReadAloud wordsOf={result.plainWords} language={request.targetLang ?? answer.blocks[0]?.language} />
        <ReportButton answerId={answer.id} />
        <AskAbout answerId={answer.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -space.md },
  ask: { marginLeft: 'auto' },
});
