import { citedNumbers, linesOf, partsOf, type Answer, type Source } from '@visual-ai-answer/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateAndLicence } from '../../../blocks/citations/wording';
import { openPage } from '../../../platform/browser';
import { Chip, Divider, NumberBadge, Sheet, space, Text, Touchable } from '../../../ui';
import { counted } from '../steps/wording';
import { BlockedSiteNotice, BlockSiteButton } from './BlockSite';
import { Excerpt } from './Excerpt';

interface Props {
  answer: Answer;
  /** Given where a source's site can be blocked. */
  onAnswerAgain?: () => void;
}

function SourceRow({ source, onAnswerAgain }: { source: Source } & Pick<Props, 'onAnswerAgain'>) {
  return (
    <View role="listitem">
      <Divider />
      <View style={styles.row}>
        <Touchable role="link" onPress={() => openPage(source.url)} style={styles.link}>
          <NumberBadge number={source.n} />
          <View style={styles.words}>
            <Text variant="label">{source.title}</Text>
            <Text variant="caption" color="muted">
              {source.publisher} · {dateAndLicence(source)}
            </Text>
            <Excerpt source={source} lines={2} variant="control" weight="regular" />
          </View>
        </Touchable>
        {onAnswerAgain && <BlockSiteButton source={source} compact />}
      </View>
      {onAnswerAgain && <BlockedSiteNotice source={source} onAnswerAgain={onAnswerAgain} />}
    </View>
  );
}

function SourceGroups({ answer: { blocks, sources }, onAnswerAgain }: Props) {
  const numbers = new Set(
    blocks.flatMap((block) => [...block.sourceRefs, ...citedNumbers(partsOf(block).flatMap(linesOf).join('\n'))]),
  );
  const inOrder = [...sources].sort((a, b) => a.n - b.n);
  const groups = [
    { title: 'Cited in the answer', listed: inOrder.filter(({ n }) => numbers.has(n)) },
    { title: 'Also found', listed: inOrder.filter(({ n }) => !numbers.has(n)) },
  ].filter(({ listed }) => listed.length > 0);
  return groups.map(({ title, listed }) => (
    <View key={title} style={styles.group}>
      {groups.length > 1 && (
        <Text heading={3} variant="control" weight="semibold" color="muted">
          {title}
        </Text>
      )}
      <View role="list">
        {listed.map((source) => (
          <SourceRow key={source.n} source={source} onAnswerAgain={onAnswerAgain} />
        ))}
      </View>
    </View>
  ));
}

/** The header's chip, and the drawer that it opens. */
export function SourcesButton({ answer, onAnswerAgain }: Props) {
  const [open, setOpen] = useState(false);
  const count = answer.sources.length;
  function answerAgain() {
    setOpen(false);
    onAnswerAgain?.();
  }
  if (count === 0) return null;
  return (
    <>
      <Chip icon={BookOpen} label={counted(count, 'source')} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title="Sources">
        <SourceGroups answer={answer} onAnswerAgain={onAnswerAgain && answerAgain} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.md, paddingTop: 3 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingTop: 11, paddingBottom: 14 },
  words: { flex: 1, gap: 3, paddingRight: space.md },
});
