import { hasContent, outlineOf, outlineText, type Answer } from '@visual-ai-answer/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, copy, Icon, IconButton, space, Text, Touchable } from '../../ui';
import { ReportButton } from '../privacy/ReportButton';
import { ExportButton } from '../share/ExportButton';
import { ReadAnswerAloud } from './ReadAloud';
import { isResearched } from './steps/ResearchCard';
import { StepList } from './steps/StepList';
import { counted } from './steps/wording';

/** As it is shared, with its citations and marks, less the question. */
const copyOf = (answer: Answer) => outlineText({ ...outlineOf(answer), title: '' });

/** One quiet row under a finished answer. `children` are further buttons. */
export function AnswerActions({ answer, children }: { answer: Answer; children?: ReactNode }) {
  const [showsSteps, setShowsSteps] = useState(false);
  const { id, blocks } = answer;
  const isReport = isResearched(answer);
  const steps = isReport ? [] : (answer.steps ?? []);
  const isWritten = blocks.some(hasContent);
  return (
    <View>
      <View style={styles.actions}>
        {isWritten && <IconButton quiet icon={Copy} label="Copy" onPress={() => void copy(copyOf(answer))} />}
        {isWritten && <ReadAnswerAloud id={id} />}
        {isWritten && isReport && <ExportButton answer={answer} />}
        {children}
        {isWritten && <ReportButton answerId={id} />}
        {steps.length > 0 && (
          <Touchable aria-expanded={showsSteps} onPress={() => setShowsSteps(!showsSteps)} style={styles.steps}>
            <Text variant="caption" color="muted">
              {counted(steps.length, 'step')}
            </Text>
            <Icon icon={showsSteps ? ChevronUp : ChevronDown} size={15} color="muted" />
          </Touchable>
        )}
      </View>
      {showsSteps && (
        <Card>
          <StepList steps={steps} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.md },
  steps: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: 'auto' },
});
