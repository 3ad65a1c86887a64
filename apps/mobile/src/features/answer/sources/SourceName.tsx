import type { Source } from '@visual-ai-answer/contract';
import { View } from 'react-native';
import { citationLabel } from '../../../blocks/attachments/labels';
import { makeStyles, radius, Text, textUnits } from '../../../ui';

/** A source's number, tinted as in its citations, and its publisher. */
export function SourceName({ source, detail }: { source: Source; detail?: string | null }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.number}>
        <Text variant="micro" weight="semibold" color="accent">
          {citationLabel(source)}
        </Text>
      </View>
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.name}>
        {[source.publisher, detail].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: {
    minWidth: textUnits(17),
    minHeight: textUnits(17),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  name: { flex: 1 },
}));
