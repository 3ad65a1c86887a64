import { tonedCode } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Platform, Text as Run, View, type TextStyle } from 'react-native';
import { Card, faces, leftToRight, makeStyles, radius, space, Text } from '../../ui';
import { BlockContext } from '../context';
import { CopyButton } from './CopyButton';
import { Sideways } from './Sideways';

/** It never wraps, since a break would look like the code's own, or fall inside an option. */
export function Code({ code, language }: { code: string; language: string }) {
  const styles = useStyles();
  const pieces = tonedCode(code, use(BlockContext));
  return (
    <Card padded={false} {...leftToRight} style={[leftToRight.style, styles.card]}>
      <View style={styles.bar}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.language}>
          {language}
        </Text>
        <CopyButton label="Copy the code" text={() => code} />
      </View>
      <Sideways ground="card" contentContainerStyle={styles.lines}>
        <Text selectable variant="caption" style={styles.code}>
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
      </Sideways>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.md },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: 14, borderBottomWidth: 1, borderColor: colors.line },
  language: { flex: 1 },
  lines: { paddingHorizontal: 14, paddingVertical: space.md },
  code: { ...faces.mono, ...Platform.select({ web: { tabSize: 4 } as TextStyle }) },
  keyword: { color: colors.violet },
  string: { color: colors.accent },
  number: { color: colors.danger },
  name: { color: colors.warning },
  comment: { color: colors.muted },
}));
