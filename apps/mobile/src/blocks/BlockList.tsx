import type { Answer, Block } from '@visual-ai-answer/contract';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, space, textUnits } from '../ui';
import { BlockView } from './BlockView';
import type { Evidence } from './citations/context';
import { EvidenceSheet } from './citations/EvidenceSheet';
import { Glide } from './Glide';
import { useOpening } from './use-opening';

const FIRST_SCREEN_BLOCKS = 6;

/** Until the opening is written, this only ever grows: a long lead quote leaves its room to the answer. */
function OpeningSlot({ written, children }: { written: boolean; children: ReactNode }) {
  const [tallest, setTallest] = useState(0);
  return (
    <View style={!written && { minHeight: tallest }}>
      <View
        style={!written && styles.threeLines}
        onLayout={({ nativeEvent: { layout } }) => setTallest((height) => Math.max(height, layout.height))}
      >
        {children ?? (
          <View role="progressbar" aria-label="Preparing the answer" style={styles.skeleton}>
            <Skeleton height={15} />
            <Skeleton height={15} width="92%" />
            <Skeleton height={15} width="55%" />
          </View>
        )}
      </View>
    </View>
  );
}

interface Props {
  answer: Answer;
  /** For a screen that shows some of the answer's blocks in its own way. */
  blocks?: Block[];
}

export function BlockList({ answer, blocks }: Props) {
  const { opening, written, rest } = useOpening(answer, blocks ?? answer.blocks);
  const streaming = answer.status === 'streaming';
  const [live] = useState(streaming);
  const [sheet, setSheet] = useState<{ evidence: Evidence; visible: boolean }>();
  const [show] = useState(() => (evidence: Evidence) => setSheet({ evidence, visible: true }));
  const shared = { sources: answer.sources, open: answer.request.kind === 'skill' ? undefined : show };
  const last = rest.at(-1);
  const isChecking = (block: Block) =>
    streaming && answer.request.kind === 'ask' && answer.sources.length > 0 && block.type === 'text' && !block.claims;
  // A long stored answer shows its first screen before the rest is drawn.
  const shown = useDeferredValue(true, false) ? rest : rest.slice(0, FIRST_SCREEN_BLOCKS);

  return (
    <View style={styles.list}>
      {(opening || !written) && (
        <OpeningSlot written={written}>
          {opening && <BlockView block={opening} growing={!written} checking={isChecking(opening)} {...shared} />}
        </OpeningSlot>
      )}
      {shown.map((block) => (
        <Glide key={block.id} live={live}>
          <BlockView
            block={block}
            growing={streaming && block === last && block.type === 'text'}
            checking={isChecking(block)}
            {...shared}
          />
        </Glide>
      ))}
      {sheet && <EvidenceSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  threeLines: { minHeight: textUnits(81) },
  skeleton: { gap: space.md, paddingTop: 6 },
});
