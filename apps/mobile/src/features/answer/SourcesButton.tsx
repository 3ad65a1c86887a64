import type { Source } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateAndLicence } from '../../blocks/citations/wording';
import { openPage } from '../../platform/browser';
import { Chip, Divider, Icon, NumberBadge, Sheet, space, Text, Touchable } from '../../ui';

function SourceRow({ source }: { source: Source }) {
  return (
    <Touchable role="link" onPress={() => openPage(source.url)} style={styles.row}>
      <NumberBadge number={source.n} />
      <View style={styles.words}>
        <Text variant="label">{source.title}</Text>
        <Text variant="caption" color="muted">
          {source.publisher} · {dateAndLicence(source)}
        </Text>
        {source.passage ? (
          <Text variant="control" weight="regular" numberOfLines={2}>
            {source.passage.slice(0, 240)}
          </Text>
        ) : null}
      </View>
      <Icon icon={ArrowUpRight} size={18} color="muted" />
    </Touchable>
  );
}

/** The header's chip, and the drawer that it opens. */
export function SourcesButton({ sources }: { sources: Source[] }) {
  const [open, setOpen] = useState(false);
  if (sources.length === 0) return null;
  return (
    <>
      <Chip
        icon={BookOpen}
        label={sources.length === 1 ? '1 source' : `${sources.length} sources`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title="Sources">
        <View role="list">
          {sources.map((source) => (
            <View key={source.n} role="listitem">
              <Divider />
              <SourceRow source={source} />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: 14 },
  words: { flex: 1, gap: 3 },
});
