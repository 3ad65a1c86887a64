import type { Edit } from '@visual-ai-answer/contract';
import { Fragment, type ReactNode } from 'react';
import { Text as Run } from 'react-native';
import { directionOf, makeStyles, Text, type TextProps } from '../../ui';

const THIN_SPACE = '\u2009';

/** What went, struck through, then what came, underlined. */
export function Replacement({ edit: { before, after }, onPress }: { edit: Edit; onPress?: () => void }) {
  const styles = useStyles();
  const keepsSpace = [before, after].every((words) => /\S $/.test(words));
  const changed = (words: string) => (keepsSpace ? words.trimEnd() : words);
  return (
    <Run onPress={onPress}>
      <Run style={styles.removed}>{changed(before)}</Run>
      {before && after ? THIN_SPACE : null}
      <Run style={styles.added}>{changed(after)}</Run>
      {keepsSpace && ' '}
    </Run>
  );
}

export const visible = (text: string) => text.trim().replace(/\s+/g, ' ') || (text && 'space');

export function inWords({ before, after }: Edit): string {
  if (!before) return `add “${visible(after)}”`;
  return after ? `“${visible(before)}” to “${visible(after)}”` : `remove “${visible(before)}”`;
}

type Stretch = Pick<Edit, 'start' | 'before'>;

interface Props<Mark> extends TextProps {
  text: string;
  /** In order, and apart. */
  marks: Mark[];
  draw: (mark: Mark) => ReactNode;
}

/** A text in which some stretches are drawn in their own way. */
export function MarkedText<Mark extends Stretch>({ text, marks, draw, ...props }: Props<Mark>) {
  const endOf = (mark?: Mark) => (mark ? mark.start + mark.before.length : 0);
  return (
    <Text {...props} {...directionOf(text)}>
      {marks.map((mark, index) => (
        <Fragment key={index}>
          {text.slice(endOf(marks[index - 1]), mark.start)}
          {draw(mark)}
        </Fragment>
      ))}
      {text.slice(endOf(marks.at(-1))).trimEnd()}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  removed: { color: colors.danger, backgroundColor: colors.dangerTint, textDecorationLine: 'line-through' },
  added: { color: colors.accent, backgroundColor: colors.tint, textDecorationLine: 'underline' },
}));
