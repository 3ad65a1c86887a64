import type { Step } from '@visual-ai-answer/contract';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, textUnits } from '../../../ui';
import { BusyDot } from './BusyDot';
import { counted, objectOf, verbOf } from './wording';

const marks = {
  planned: { icon: CircleDashed, color: 'muted' },
  done: { icon: Check, color: 'accent' },
  failed: { icon: X, color: 'danger' },
  skipped: { icon: Minus, color: 'muted' },
} as const;

const statusWords: Partial<Record<Step['status'], string>> = {
  planned: 'Planned',
  failed: 'Failed',
  skipped: 'Skipped',
};

function StepRow({ step, withVerb }: { step: Step; withVerb: boolean }) {
  const { status, label, pages } = step;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.mark}>{status === 'running' ? <BusyDot /> : <Icon size={16} {...marks[status]} />}</View>
      <View style={styles.words}>
        <Text
          variant="control"
          weight="regular"
          color={status === 'planned' || status === 'skipped' ? 'muted' : 'ink'}
          style={styles.label}
        >
          {withVerb && <Text variant="control" color="muted">{`${verbOf(step)} `}</Text>}
          {withVerb ? objectOf(step) : label}
        </Text>
        <Text variant="caption" color="muted">
          {statusWords[status] ?? (pages !== undefined && counted(pages, 'page'))}
        </Text>
      </View>
    </View>
  );
}

/** Steps in any state, a row each. Leave out the searches' verbs where their labels are headings, as in a research plan. */
export function StepList({ steps, withVerbs = true }: { steps: Step[]; withVerbs?: boolean }) {
  return (
    <View role="list" aria-label="Steps" style={styles.list}>
      {steps.map((step) => (
        <StepRow key={step.id} step={step} withVerb={withVerbs || step.tool !== 'search'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  mark: { width: 16, height: textUnits(20), alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: textUnits(110) },
});
