import type { Box } from '@visual-ai-answer/contract';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, space, Text, textUnits, useColors } from '../../ui';
import { BlockContext } from '../context';
import { Markdown } from '../markdown/Markdown';

const looks = {
  warning: { name: 'Warning', icon: TriangleAlert, ink: 'warning', ground: 'warningTint' },
  tip: { name: 'Tip', icon: Lightbulb, ink: 'accent', ground: 'tint' },
  pros: { name: 'For', icon: ThumbsUp, ink: 'accent', ground: 'tint', bullet: '+' },
  cons: { name: 'Against', icon: ThumbsDown, ink: 'danger', ground: 'dangerTint', bullet: '−' },
} as const;

interface Props {
  box: Box;
  title?: string;
  text: string;
  growing: boolean;
}

/** A warning or a tip is often only the start of its section. */
export const holdsHeading = (box?: Box) => box === 'pros' || box === 'cons';

/** Words that the model set apart. */
export function BoxedText({ box, title, text, growing }: Props) {
  const { name, icon, ink, ground, ...look } = looks[box];
  const isList = /^\s*[-*+] /.test(text);
  const hasOwnMarks = isList && 'bullet' in look;
  const words = (
    <BlockContext value={{ ...use(BlockContext), isTinted: true }}>
      <Markdown text={text} variant="callout" markerColor={ink} growing={growing} {...look} />
    </BlockContext>
  );
  const heading =
    title && holdsHeading(box) ? (
      <Text heading={2} weight="semibold" color={ink}>
        {title}
      </Text>
    ) : undefined;
  return (
    <View role="note" aria-label={name} style={[styles.box, { backgroundColor: useColors()[ground] }]}>
      {(heading ?? !hasOwnMarks) && (
        <View style={styles.row}>
          <View style={styles.firstLine}>
            <Icon icon={icon} size={18} color={ink} />
          </View>
          <View style={styles.fill}>{heading ?? words}</View>
        </View>
      )}
      {(heading ?? hasOwnMarks) ? words : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: 14, borderRadius: radius.md },
  row: { flexDirection: 'row', gap: 10 },
  firstLine: { height: textUnits(23), justifyContent: 'center' },
  fill: { flex: 1 },
});
