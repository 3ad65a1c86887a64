import {
  citedNumbers,
  definitionOf,
  linesOf,
  openingBlockId,
  partsOf,
  plainText,
  type Block,
  type Claim,
  type Source,
} from '@visual-ai-answer/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { directionOf, ErrorBoundary, Notice, SectionHeading, space } from '../ui';
import { CitingContext, type Citing } from './citations/context';
import { disputedIn } from './citations/disputed';
import { holdsHeading } from './views/BoxedText';
import { Objections } from './citations/Objections';
import { BlockContext } from './context';
import { Inline } from './markdown/Inline';
import { sectionGlyph } from './section-icons';
import { BlockBody } from './views';

const wordsOf = (block: Block) => partsOf(block).flatMap(linesOf).join('\n');

/** The sources of a block that cites none in its own words, such as one built from data. */
function uncitedSources(block: Block, sources: Source[]): Source[] {
  // These name their sources themselves, and checked claims carry their own.
  if (block.type === 'photo' || block.type === 'coverage' || block.claims?.length) return [];
  const inline = citedNumbers(wordsOf(block));
  return inline.length > 0 ? [] : sources.filter(({ n }) => block.sourceRefs.includes(n));
}

interface Props {
  block: Block;
  growing: boolean;
  needsCheck: boolean;
  storageKey: string;
  sources: Source[];
  /** Left out where text cites nothing, as in a skill's output. */
  open?: Citing['open'];
}

function Section({ block, growing, sources, open, disputed }: Props & { disputed?: Claim[] }) {
  const { icon, heading } = definitionOf(block);
  // A lead quote comes straight after the question, so its title is set as a note under it.
  const leads = block.id === openingBlockId && block.type === 'text' && block.payload.quote;
  const title =
    leads || (block.type === 'text' && holdsHeading(block.payload.box)) ? undefined : (block.title ?? heading);
  const behind = growing ? [] : uncitedSources(block, sources);
  const citations = behind.map(({ n }) => `[${n}]`).join('');
  const publishers = [...new Set(behind.map(({ publisher }) => publisher))].join(', ');
  // A map's markers are placed from the left, whatever their labels say.
  const direction = directionOf(block.type === 'map' ? '' : wordsOf(block));
  return (
    <View {...direction} style={[direction.style, styles.section, Boolean(title) && styles.titled]}>
      {title ? (
        <SectionHeading icon={sectionGlyph(block.icon, icon)} title={title}>
          {citations ? <Inline text={citations} style={styles.headingSources} /> : null}
        </SectionHeading>
      ) : null}
      <BlockBody block={block} growing={growing} />
      {open && <Objections claims={disputed} sources={sources} open={open} />}
      {citations && !title ? <Inline text={`From ${publishers} ${citations}`} variant="caption" color="muted" /> : null}
    </View>
  );
}

const unshown = () => (
  <View style={styles.section}>
    <Notice message="This part of the answer could not be shown." />
  </View>
);

// Blocks that an event leaves alone keep their identity, so only the one that grows is drawn again.
export const BlockView = memo(function BlockView(props: Props) {
  const { block, sources, open, needsCheck, growing, storageKey } = props;
  const { claims, phones, formulas, highlights } = block;
  const quoted = block.type === 'text' && block.payload.quote ? plainText(block.payload.text) : undefined;
  const { byParagraph, others } = disputedIn(block);
  const citing = open && { sources, claims, disputed: byParagraph, phones, quoted, needsCheck, open };
  return (
    <ErrorBoundary resetKey={block} fallback={unshown}>
      <CitingContext value={citing}>
        <BlockContext value={{ formulas, highlights, growing, storageKey }}>
          <Section {...props} disputed={others} />
        </BlockContext>
      </CitingContext>
    </ErrorBoundary>
  );
});

const styles = StyleSheet.create({
  section: { gap: 10, marginBottom: space.md },
  titled: { marginTop: space.sm },
  headingSources: { marginTop: 6 },
});
