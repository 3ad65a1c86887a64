import { tonedCode } from '@visual-ai-answer/contract';
import Copy from 'lucide-react-native/icons/copy';
import { use } from 'react';
import { Text as Run, View } from 'react-native';
import { Card, copy, faces, Icon, leftToRight, makeStyles, radius, space, Text, Touchable } from '../../ui';
import { BlockContext } from '../context';
import { Sideways } from './Sideways';

export function Code({ code, language }: { code: string; language: string }) {
  const styles = useStyles();
  const pieces = tonedCode(code, use(BlockContext));
  return (
    <Card padded={false} {...leftToRight} style={[leftToRight.style, styles.card]}>
      <View style={styles.bar}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.language}>
          {language}
        </Text>
        <Touchable aria-label="Copy the code" onPress={() => void copy(code)} style={styles.copy}>
          <Icon icon={Copy} size={15} color="accent" />
          <Text variant="caption" weight="medium" color="accent">
            Copy
          </Text>
        </Touchable>
      </View>
      <Sideways contentContainerStyle={styles.lines}>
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
      </Sideways>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.md },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: 14, borderBottomWidth: 1, borderColor: colors.line },
  language: { flex: 1 },
  copy: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
  lines: { paddingHorizontal: 14, paddingVertical: space.md },
  keyword: { color: colors.violet },
  string: { color: colors.accent },
  number: { color: colors.danger },
  name: { color: colors.warning },
  comment: { color: colors.muted },
}));
