import { parseMarkdown, tablePart, type MarkdownNode } from '@visual-ai-answer/contract';
import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, space, Text, type TextProps } from '../../ui';
import { CitingContext } from '../citations/context';
import { Objections } from '../citations/Objections';
import { Table } from '../parts/Table';
import { Code } from './Code';
import { DisplayFormula } from './Formula';
import { Inline } from './Inline';
import { mendTail } from './mend-tail';
import { Paper } from './Paper';
import { isRuled, RuledList } from './RuledList';

type Look = Pick<TextProps, 'variant' | 'color'>;

interface Setting extends Look {
  markerColor?: TextProps['color'];
  /** In place of the outer list's dot. */
  bullet?: string;
  /** The text is a block of its own, so a list in it may be a card. */
  standsAlone?: boolean;
}

// Its props are plain values, so the paragraphs above a growing one are not drawn again.
const Paragraph = memo(function Paragraph(props: Look & { text: string }) {
  const citing = use(CitingContext);
  const disputed = citing?.disputed?.get(props.text);
  return (
    <>
      <Inline {...props} />
      {citing && disputed && <Objections {...citing} claims={disputed} />}
    </>
  );
});

function Nodes({ nodes, markerColor = 'accent', bullet, standsAlone, ...look }: Setting & { nodes: MarkdownNode[] }) {
  return nodes.map((node, index) => {
    switch (node.kind) {
      case 'paragraph':
        return <Paragraph key={index} text={node.text} {...look} />;
      case 'heading':
        return <Inline key={index} text={node.text} variant="heading" heading={2} style={styles.heading} />;
      case 'list':
        if (standsAlone && isRuled(node.items)) {
          const draw = (own: MarkdownNode[], color: Look['color']) => (
            <Nodes nodes={own} variant="callout" color={color} />
          );
          return <RuledList key={index} items={node.items} draw={draw} />;
        }
        return (
          <View key={index} role="list" style={styles.list}>
            {node.items.map((item, place) => (
              <View key={place} role="listitem" style={styles.item}>
                <Text
                  variant={look.variant}
                  color={markerColor}
                  weight={bullet ? 'semibold' : undefined}
                  aria-hidden={item.marker === '•'}
                  style={styles.marker}
                >
                  {item.marker === '•' && bullet ? bullet : item.marker}
                </Text>
                <View style={[styles.list, styles.fill]}>
                  <Nodes nodes={item.nodes} markerColor={markerColor} {...look} />
                </View>
              </View>
            ))}
          </View>
        );
      case 'quote':
        return (
          <Paper key={index} nodes={node.nodes}>
            <Nodes nodes={node.nodes} variant="passage" />
          </Paper>
        );
      case 'table':
        return <Table key={index} {...tablePart(node.header, node.rows)} name="Table" />;
      case 'code':
        return <Code key={index} {...node} />;
      case 'math':
        return <DisplayFormula key={index} {...node} />;
      case 'rule':
        return <Divider key={index} />;
    }
  });
}

interface Props extends Setting {
  text: string;
  /** More text is on its way, so markup that is still open at the end is hidden. */
  growing?: boolean;
}

/** Links only to the answer's sources and loads no picture, whatever the text says. */
export function Markdown({ text, growing, ...look }: Props) {
  return (
    <View style={styles.nodes}>
      <Nodes nodes={parseMarkdown(growing ? mendTail(text) : text)} {...look} />
    </View>
  );
}

const styles = StyleSheet.create({
  nodes: { gap: 10 },
  heading: { marginTop: space.xs },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 14 },
  fill: { flex: 1 },
});
