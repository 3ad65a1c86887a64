import { claimTally, isFound, type Answer } from '@visual-ai-answer/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { Footnote, Icon, space, Touchable } from '../../ui';
import type { Citing } from './context';

/** How many claims were found in the sources. A tap lists the others. */
export function ClaimTally({ answer, open }: { answer: Answer; open: Citing['open'] }) {
  const tally = claimTally(answer);
  if (!tally) return null;
  const doubted = answer.blocks.flatMap(({ claims = [] }) =>
    claims.filter((claim) => !isFound(claim) && !claim.isDerived),
  );
  const line = <Footnote icon={ListChecks} text={tally} />;
  if (doubted.length === 0) return <View style={styles.plain}>{line}</View>;
  return (
    <Touchable onPress={() => open({ doubted })} style={styles.button}>
      <View style={styles.fill}>{line}</View>
      <Icon icon={ChevronRight} size={15} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { marginBottom: space.md },
  button: { flexDirection: 'row', alignItems: 'center', marginTop: -space.md, paddingVertical: space.md },
  fill: { flex: 1 },
});
