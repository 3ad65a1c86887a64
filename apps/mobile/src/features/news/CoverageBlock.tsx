import type { BlockOf, Coverage } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openPage } from '../../platform/browser';
import { Card, Icon, IconButton, Notice, space, Text, Touchable, useNow } from '../../ui';
import { useNewsPreferences } from './use-news';
import { ageOf, MINUTE_MS } from './wording';

type Outlet = Coverage['outlets'][number];

const ARTICLES_UNFOLDED = 2;

function ArticleLink({ article, now }: { article: Outlet['articles'][number]; now: number }) {
  const { title, url, publishedAt, extract, syndicated } = article;
  return (
    <Touchable role="link" onPress={() => openPage(url)} style={styles.link}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {extract ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {extract}
          </Text>
        ) : null}
        <Text variant="caption" weight="medium" color="muted">
          {ageOf(publishedAt, now)}
          {syndicated && ' · Syndicated copy'}
        </Text>
      </View>
      <Icon icon={ArrowUpRight} size={18} color="accent" />
    </Touchable>
  );
}

function OutletCard({ publisher, articles, now }: Outlet & { now: number }) {
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? articles : articles.slice(0, ARTICLES_UNFOLDED);
  const [{ hiddenPublishers = [] }, change] = useNewsPreferences();
  if (hiddenPublishers.includes(publisher)) {
    const action = { label: 'Undo', onPress: () => change({ unhide: [publisher] }) };
    return (
      <View role="listitem">
        <Notice icon={EyeOff} message={`${publisher} is hidden from your news.`} action={action} />
      </View>
    );
  }
  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.outlet}>
        <Text heading={3} variant="caption" weight="semibold" color="accent" style={styles.words}>
          {publisher}
        </Text>
        <IconButton quiet icon={EyeOff} label={`Hide ${publisher}`} onPress={() => change({ hide: [publisher] })} />
      </View>
      {shown.map((article) => (
        <ArticleLink key={article.url} article={article} now={now} />
      ))}
      {shown.length < articles.length && (
        <Touchable onPress={() => setUnfolded(true)} style={styles.more}>
          <Text variant="control" weight="semibold" color="accent">
            {articles.length - shown.length} more from {publisher}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

export function CoverageBlock({ block }: { block: BlockOf<'coverage'> }) {
  const now = useNow(MINUTE_MS);
  return (
    <View role="list" style={styles.list}>
      {block.payload.outlets.map((outlet) => (
        <OutletCard key={outlet.publisher} {...outlet} now={now} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  outlet: { flexDirection: 'row', alignItems: 'center', marginEnd: -13 },
  card: { paddingTop: 2, paddingBottom: space.xs },
  link: { flexDirection: 'row', gap: space.md, paddingBottom: 14 },
  words: { flex: 1, gap: 3 },
  more: { justifyContent: 'center' },
});
