import { isUnchecked, type Answer, type Block } from '@visual-ai-answer/contract';
import { memo, useDeferredValue, useState, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '../ui';
import { PageExcerpt } from './attachments/PageExcerpt';
import { BlockView } from './BlockView';
import { ClaimTally } from './citations/ClaimTally';
import type { Subject } from './citations/context';
import { DoubtSheet } from './citations/DoubtSheet';
import { EvidenceSheet } from './citations/EvidenceSheet';
import { Glide } from './Glide';
import { OpeningSlot } from './OpeningSlot';
import { useOneByOne } from './use-one-by-one';
import { useOpening } from './use-opening';

const FIRST_FRAME_BLOCKS = 2;

const LiveBlock = memo(function LiveBlock({ above, ...props }: ComponentProps<typeof BlockView> & { above: number }) {
  return (
    <Glide above={above} fadeIn={!props.growing}>
      <BlockView {...props} />
    </Glide>
  );
});

/** For each block, a number that changes when one before it grows, is checked, comes or goes. */
function bulkBefore(blocks: Block[]): number[] {
  let bulk = 0;
  return blocks.map((block) => {
    const before = bulk;
    bulk += 1 + (block.type === 'text' ? block.payload.text.length : 0) + (block.claims ? 0.5 : 0);
    return before;
  });
}

interface Props {
  answer: Answer;
  /** For a screen that shows some of the answer's blocks in its own way. */
  blocks?: Block[];
  /** What stands under the last block. */
  children?: ReactNode;
}

export function BlockList({ answer, blocks, children }: Props) {
  const { opening, written, propped, rest } = useOpening(answer, blocks ?? answer.blocks);
  const streaming = answer.status === 'streaming';
  const [live] = useState(streaming);
  const [sheet, setSheet] = useState<{ subject: Subject; visible: boolean }>();
  const [show] = useState(() => (subject: Subject) => setSheet({ subject, visible: true }));
  const hide = () => setSheet(sheet && { ...sheet, visible: false });
  // A stored answer shows its top a frame before the rest.
  const pastFirstFrame = useDeferredValue(true, live);
  const count = useOneByOne(rest.length);
  const whole = pastFirstFrame && count === rest.length;

  const propsOf = (block: Block, growing: boolean) => ({
    block,
    growing,
    needsCheck: isUnchecked(block, answer) || (answer.request.kind === 'ask' && block.claims !== undefined),
    storageKey: `draft:block:${answer.id}:${block.id}:${answer.threadId}`,
    sources: answer.sources,
    open: answer.request.kind === 'skill' ? undefined : show,
  });
  const above = bulkBefore(opening ? [opening, ...rest] : rest).slice(opening ? 1 : 0);

  return (
    <View style={[styles.list, !children && styles.flush]}>
      {(opening || !written) && (
        <OpeningSlot written={written} propped={propped}>
          {opening && <BlockView {...propsOf(opening, !written)} />}
        </OpeningSlot>
      )}
      {rest.slice(0, pastFirstFrame ? count : FIRST_FRAME_BLOCKS).map((block, index) => {
        const props = propsOf(block, streaming && (block.growing ?? (block === rest.at(-1) && block.type === 'text')));
        if (!live) return <BlockView key={block.id} {...props} />;
        return <LiveBlock key={block.id} {...props} above={(above[index] ?? 0) + (written ? 0.25 : 0)} />;
      })}
      {whole && !streaming && <PageExcerpt answer={answer} open={show} />}
      {whole && !streaming && <ClaimTally answer={answer} open={show} />}
      {pastFirstFrame && children ? <View style={[styles.under, !whole && styles.waiting]}>{children}</View> : null}
      {sheet &&
        ('doubted' in sheet.subject ? (
          <DoubtSheet {...sheet.subject} visible={sheet.visible} sources={answer.sources} onClose={hide} />
        ) : (
          <EvidenceSheet evidence={sheet.subject} visible={sheet.visible} onClose={hide} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // When one child of a flex column grows, a browser lays them all out again. Normal flow does not, but it knows no
  // gap, so each block brings the margin under it.
  list: Platform.select({ web: { display: 'block' } as unknown as ViewStyle, default: {} }),
  flush: { marginBottom: -space.md },
  waiting: { display: 'none' },
  under: { gap: space.md },
});
