import type { Version } from '@visual-ai-answer/contract';
import { useEffect, useRef, type ComponentRef } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { Chip, ChipRow, haptics, space } from '../../ui';
import type { SkillResult } from './use-result';

const LABEL_CHARS = 22;
const names = { retry: 'Another try', hand: 'Your edit', restoring: 'Restored', choices: 'Your choices' };

function nameOf({ origin }: Version): string {
  if (origin?.by !== 'refining') return origin ? names[origin.by] : 'First';
  const letters = Array.from(origin.instruction ?? '');
  return `“${
    letters.length > LABEL_CHARS
      ? `${letters
          .slice(0, LABEL_CHARS - 2)
          .join('')
          .trimEnd()}…`
      : letters.join('')
  }”`;
}

/** Every version of a piece of writing, each named by how it came about. */
export function Versions({ result: { versions, version, showVersion } }: { result: SkillResult }) {
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const maxWidth = useWindowDimensions().width - 2 * space.gutter;
  useEffect(() => {
    const frame = requestAnimationFrame(() => row.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [versions.length]);

  return (
    <View role="group" aria-label="Versions">
      <ChipRow ref={row}>
        {versions.map((each, index) => (
          <Chip
            key={index}
            label={`${index + 1} · ${nameOf(each)}`}
            style={{ maxWidth }}
            selected={index === version}
            onPress={() => {
              haptics.select();
              showVersion(index);
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}
