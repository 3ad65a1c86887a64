import { parseMarkdown, tablePart, type MarkdownNode } from '@visual-ai-answer/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { Divider, makeStyles, space, Text, type TextProps } from '../../ui';
import { Table } from '../parts/Table';
import { Code } from './Code';
import { DisplayFormula } from './Formula';
import { Inline } from './Inline';
import { mendTail } from './mend-tail';

type Look = Pick<TextProps, 'variant' | 'color'>;

// Its props are plain values, so the paragraphs above a growing one are not drawn again.
const Paragraph = memo(Inline);

function Nodes({ nodes, ...look }: Look & { nodes: MarkdownNode[] }) {
  const styles = useStyles();
  return nodes.map((node, index) => {
    switch (node.kind) {
      case 'paragraph':
        return <Paragraph key={index} text={node.text} {...look} />;
      case 'heading':
        return <Inline key={index} text={node.text} variant="heading" heading={2} style={styles.heading} />;
      case 'list':
        return (
          <View key={index} role="list" style={styles.list}>
            {node.items.map((item, place) => (
              <View key={place} role="listitem" style={styles.item}>
                <Text variant={look.variant} color="accent" aria-hidden={item.marker === '•'} style={styles.marker}>
                  {item.marker}
                </Text>
                <View style={[styles.list, styles.fill]}>
                  <Nodes nodes={item.nodes} {...look} />
                </View>
              </View>
            ))}
          </View>
        );
      case 'quote':
        return (
          <View key={index} style={[styles.nodes, styles.quote]}>
            <Nodes nodes={node.nodes} variant="passage" />
          </View>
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

interface Props extends Look {
  text: string;
  /** More text is on its way, so markup that is still open at the end is hidden. */
  growing?: boolean;
}

/** Links only to the answer's sources and loads no picture, whatever the text says. */
export function Markdown({ text, growing, ...look }: Props) {
  return (
    <View style={useStyles().nodes}>
      <Nodes nodes={parseMarkdown(growing ? mendTail(text) : text)} {...look} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  nodes: { gap: 10 },
  heading: { marginTop: space.xs },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 14 },
  fill: { flex: 1 },
  quote: { paddingStart: 14, borderStartWidth: 3, borderColor: colors.accent },
}));
