import type { Step } from '@visual-ai-answer/contract';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, textUnits } from '../../../ui';
import { BusyDot } from './BusyDot';
import { counted, objectOf, verbOf } from './wording';

const marks = {
  planned: { icon: CircleDashed, color: 'muted' },
  done: { icon: Check, color: 'accent' },
  failed: { icon: X, color: 'danger' },
} as const;

function StepRow({ step, withVerb }: { step: Step; withVerb: boolean }) {
  const { status, label, pages } = step;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.mark}>{status === 'running' ? <BusyDot /> : <Icon size={16} {...marks[status]} />}</View>
      <Text variant="control" weight="regular" color={status === 'planned' ? 'muted' : 'ink'} style={styles.label}>
        {withVerb && <Text variant="control" color="muted">{`${verbOf(step)} `}</Text>}
        {withVerb ? objectOf(step) : label}
      </Text>
      <Text variant="caption" color="muted">
        {status === 'failed' ? 'Failed' : pages !== undefined && counted(pages, 'page')}
      </Text>
    </View>
  );
}

/** Steps in any state, a row each. Leave out the verbs where the labels are headings, as in a research plan. */
export function StepList({ steps, withVerbs = true }: { steps: Step[]; withVerbs?: boolean }) {
  return (
    <View role="list" aria-label="Steps" style={styles.list}>
      {steps.map((step) => (
        <StepRow key={step.id} step={step} withVerb={withVerbs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  mark: { width: 16, height: textUnits(20), alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
