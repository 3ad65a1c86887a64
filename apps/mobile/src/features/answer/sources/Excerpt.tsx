import type { Source } from '@visual-ai-answer/contract';
import { Text, type TextProps } from '../../../ui';

/** More than the widest column shows in a line. A passage can be a whole page, which is slow to lay out. */
const LINE_CHARS = 120;

/** The start of a source's passage. */
export function Excerpt({ source, lines, ...text }: { source: Source; lines: number } & TextProps) {
  const start = source.passage.slice(0, lines * LINE_CHARS).replace(/\s+/g, ' ');
  return start ? (
    <Text numberOfLines={lines} {...text}>
      {start}
    </Text>
  ) : null;
}
