import { attachmentOf, type Answer } from '@visual-ai-answer/contract';
import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet, View } from 'react-native';
import { Card, directionOf, fontUnits, SectionHeading, space, Text, Touchable } from '../../ui';
import type { Citing, Evidence } from '../citations/context';
import { MarkedWords } from '../citations/MarkedWords';
import { isPicture } from './labels';
import { excerptOf } from './marked-page';
import { TextBars } from './TextBars';

/** Fewer marked characters, with no figure among them, are a heading or a chance match. */
const LEAST_MARKED_CHARS = 20;

function firstInFile({ blocks, sources }: Answer): Evidence | undefined {
  for (const claim of blocks.flatMap(({ claims = [] }) => claims)) {
    for (const { n, marks, quote = '', found } of claim.support) {
      const source = sources.find((each) => each.n === n);
      const length = marks.reduce((total, [start, end]) => total + end - start, quote.length);
      const isTelling = length >= (found.includes('figures') ? 1 : LEAST_MARKED_CHARS);
      if (source && attachmentOf(source) && isTelling) return { source, claim };
    }
  }
  return undefined;
}

/** The words of the user's file on which the answer's first found claim rests. A tap opens their page. */
export function PageExcerpt({ answer, open }: { answer: Answer; open: Citing['open'] }) {
  const evidence = answer.attachments && firstInFile(answer);
  if (!evidence) return null;
  const { source } = evidence;
  const direction = directionOf(source.passage);
  return (
    <View style={styles.section}>
      <SectionHeading icon={ScanText} title={isPicture(source) ? 'In the photo' : `On page ${source.page}`} />
      <Touchable accessibilityHint="Opens the page" onPress={() => open(evidence)}>
        <Card {...direction} style={[direction.style, styles.card]}>
          <TextBars widths={['100%', '70%']} />
          {excerptOf(evidence).map((line, at) => (
            <MarkedWords key={at} stretches={line} numberOfLines={8} style={styles.words} />
          ))}
          <TextBars widths={['100%', '100%', '45%']} />
          {answer.attachments?.length !== 1 && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {source.title}
            </Text>
          )}
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: space.sm, marginBottom: space.md },
  card: { gap: 6, paddingHorizontal: space.gutter },
  words: { fontSize: fontUnits(15), lineHeight: fontUnits(22) },
});
