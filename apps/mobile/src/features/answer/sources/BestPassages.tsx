import type { Source } from '@visual-ai-answer/contract';
import { Animated, StyleSheet } from 'react-native';
import { Card, space, textUnits, Touchable, usePresence } from '../../../ui';
import { LIVE_LINE_HEIGHT } from '../steps/LiveStep';
import { Excerpt } from './Excerpt';
import { SourceName } from './SourceName';

const PASSAGES = 3;

interface Props {
  sources: Source[];
  open: boolean;
  onOpen: (source: Source) => void;
}

/** Something to read while a slow model does. They give up their room before they fold, so the answer never moves. */
export function BestPassages({ sources, open, onOpen }: Props) {
  const { shown, mounted } = usePresence(open, 400, 180);
  if (!mounted) return null;
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-space.md, 0] });
  return (
    <Animated.View
      role="group"
      aria-label="Best passages"
      aria-hidden={!open}
      style={[styles.passages, !open && styles.folding, { opacity: shown, transform: [{ translateY }] }]}
    >
      {sources
        .filter(({ passage }) => passage)
        .slice(0, PASSAGES)
        .map((source) => (
          <Touchable key={source.n} onPress={() => onOpen(source)}>
            <Card style={styles.card}>
              <SourceName source={source} detail={source.title} />
              <Excerpt source={source} lines={5} variant="passage" />
            </Card>
          </Touchable>
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  passages: { gap: space.sm },
  folding: { position: 'absolute', top: textUnits(LIVE_LINE_HEIGHT), left: 0, right: 0, pointerEvents: 'none' },
  card: { gap: space.sm },
});
