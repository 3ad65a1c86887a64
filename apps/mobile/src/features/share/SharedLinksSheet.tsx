import { shareLinkSchema, type ShareLink } from '@visual-ai-answer/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useData, type Result } from '../../data';
import { Button, copy, EmptyState, IconButton, Notice, Sheet, Skeleton, space, Text, textUnits } from '../../ui';
import { dateOf } from '../history/dates';
import { useWithdrawLink } from './use-withdraw-link';

const linksSchema = z.array(shareLinkSchema);

function Links({ onDone }: { onDone: () => void }) {
  const { api, sync } = useData();
  const { withdraw, problem } = useWithdrawLink();
  // The list holds questions, so it stays out of the store, where it would outlive their deletion.
  const [links, setLinks] = useState<Result<ShareLink[]>>();
  const load = useCallback(
    () =>
      sync
        .flush()
        .then(() => api.request('/shares', { schema: linksSchema }))
        .then(setLinks),
    [api, sync],
  );
  useEffect(() => void load(), [load]);

  if (!links) return <Skeleton height={56} />;
  if (!links.ok) {
    const action = { label: 'Retry', onPress: load };
    return <EmptyState icon={CloudOff} title="Can't load your links" message={links.failure.message} action={action} />;
  }
  if (links.value.length === 0) {
    return <EmptyState icon={Link} title="No shared links" message="Links that you create with Share show here." />;
  }
  const rows = links.value.map((link) => (
    <View key={link.id} style={styles.link}>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {link.title}
        </Text>
        <Text variant="caption" color="muted">
          {dateOf(Date.parse(link.createdAt))}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        label={`Copy link: ${link.title}`}
        onPress={() => copy(link.url, 'Link copied').then(onDone)}
      />
      <Button
        variant="plain"
        label="Withdraw"
        aria-label={`Withdraw: ${link.title}`}
        onPress={async () => (await withdraw(link.id)) && load()}
      />
    </View>
  ));
  return (
    <>
      {problem && <Notice role="alert" tone="warning" message={problem} />}
      {rows}
    </>
  );
}

export function SharedLinksSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Shared links">
      <Links onDone={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textUnits(120) },
});
