import { tonedCode } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Text as Run, View } from 'react-native';
import { Card, faces, leftToRight, makeStyles, radius, space, Text } from '../../ui';
import { BlockContext } from '../context';
import { CopyButton } from './CopyButton';
import { Sideways } from './Sideways';

export function Code({ code, language }: { code: string; language: string }) {
  const styles = useStyles();
  const pieces = tonedCode(code, use(BlockContext));
  // Commands may wrap. Code with a shape would lose it, and scrolls.
  const isIndented = /^[ \t]/m.test(code);
  const lines = (
    <Text selectable variant="caption" style={faces.mono}>
      {pieces.map(({ text, tone }, index) =>
        tone ? (
          <Run key={index} style={styles[tone]}>
            {text}
          </Run>
        ) : (
          text
        ),
      )}
    </Text>
  );
  return (
    <Card padded={false} {...leftToRight} style={[leftToRight.style, styles.card]}>
      <View style={styles.bar}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.language}>
          {language}
        </Text>
        <CopyButton label="Copy the code" text={() => code} />
      </View>
      {isIndented ? (
        <Sideways contentContainerStyle={styles.lines}>{lines}</Sideways>
      ) : (
        <View style={styles.lines}>{lines}</View>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.md },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: 14, borderBottomWidth: 1, borderColor: colors.line },
  language: { flex: 1 },
  lines: { paddingHorizontal: 14, paddingVertical: space.md },
  keyword: { color: colors.violet },
  string: { color: colors.accent },
  number: { color: colors.danger },
  name: { color: colors.warning },
  comment: { color: colors.muted },
}));
