import { plainNodes, type ListItem, type MarkdownNode } from '@visual-ai-answer/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, radius, space, type TextProps } from '../../ui';
import { Tick, useTicks } from '../parts/Tick';

/** A list of things to tick off, or of points that each open with their name in bold. The first item tells. */
export function isRuled([first]: ListItem[]): boolean {
  const [words] = first?.nodes ?? [];
  const isNamed = first?.marker === '•' && words?.kind === 'paragraph' && words.text.startsWith('**');
  return isNamed || first?.checked !== undefined;
}

interface Props {
  items: ListItem[];
  draw: (nodes: MarkdownNode[], color: TextProps['color']) => ReactNode;
}

export function RuledList({ items, draw }: Props) {
  const styles = useStyles();
  const ticks = useTicks(items.flatMap(({ checked }, index) => (checked ? index : [])));
  return (
    <Card role="list" padded={false} style={styles.list}>
      {items.map(({ nodes, checked }, index) => {
        const tick = checked === undefined ? undefined : ticks(index);
        return (
          <View key={index} role="listitem" style={[styles.item, index > 0 && styles.ruled]}>
            {tick && <Tick {...tick} label={plainNodes(nodes.slice(0, 1))} />}
            <View style={[styles.words, !tick && styles.inset]}>{draw(nodes, tick?.checked ? 'muted' : 'ink')}</View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { borderRadius: radius.md },
  item: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  words: { flex: 1, gap: space.sm, paddingVertical: 11, paddingEnd: 14 },
  inset: { paddingStart: 14 },
}));
