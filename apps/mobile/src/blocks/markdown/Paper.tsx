import { plainNodes, type MarkdownNode } from '@visual-ai-answer/contract';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, radius, space } from '../../ui';
import { CitingContext } from '../citations/context';
import { BlockContext } from '../context';
import { CopyButton } from './CopyButton';

/** A block quote: a draft or someone's words, to be taken away as they stand. */
export function Paper({ nodes, children }: { nodes: MarkdownNode[]; children: ReactNode }) {
  const styles = useStyles();
  const citing = use(CitingContext);
  return (
    <Card padded={false} style={styles.paper}>
      <View style={styles.words}>
        <BlockContext value={{ ...use(BlockContext), isDraft: true }}>{children}</BlockContext>
      </View>
      <View style={styles.foot}>
        <CopyButton label="Copy this text" text={() => plainNodes(nodes, { cited: Boolean(citing) })} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  paper: { borderRadius: radius.md },
  words: { gap: space.md, padding: 18 },
  foot: { borderTopWidth: 1, borderColor: colors.line },
}));
