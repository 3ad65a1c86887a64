import type { Answer } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { radius, Skeleton, space, Text, textUnits, useNow } from '../../ui';
import { FollowButton } from './FollowButton';
import { ageOf, MINUTE_MS } from './wording';

const TITLE_CHARS = 70;

/** Counted as on the story's card: without syndicated copies. */
function Byline({ blocks }: Pick<Answer, 'blocks'>) {
  const now = useNow(MINUTE_MS);
  const reports = blocks
    .flatMap((block) => (block.type === 'coverage' ? block.payload.outlets : []))
    .flatMap(({ publisher, articles }) =>
      articles.flatMap(({ syndicated, publishedAt }) => (syndicated ? [] : { publisher, publishedAt })),
    );
  const latest = reports
    .map(({ publishedAt }) => publishedAt)
    .sort()
    .pop();
  const outlets = new Set(reports.map(({ publisher }) => publisher)).size;
  return (
    <Text variant="caption" color="muted" style={styles.outlets}>
      {latest
        ? `${outlets > 1 ? `${outlets} outlets` : reports[0]?.publisher} · Latest report ${ageOf(latest, now)}`
        : ' '}
    </Text>
  );
}

export function StoryHeading({ answer }: { answer: Answer }) {
  const { title, blocks, request } = answer;
  return (
    <View style={styles.heading}>
      <Text heading={1} variant={title.length > TITLE_CHARS ? 'subtitle' : 'title'}>
        {title}
      </Text>
      <View style={styles.byline}>
        <Byline blocks={blocks} />
        {request.kind === 'news' && <FollowButton storyId={request.storyId} answer={answer} />}
      </View>
    </View>
  );
}

export function StorySkeleton() {
  return (
    <View role="progressbar" aria-label="Building the story" style={styles.skeleton}>
      <Skeleton height={24} />
      <Skeleton height={24} width="70%" />
      <Skeleton height={12} width="45%" />
      <Skeleton height={175} radius={radius.lg} />
      <Skeleton width="40%" />
      <Skeleton />
      <Skeleton width="85%" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginBottom: -space.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  outlets: { flexGrow: 1, flexShrink: 1, flexBasis: textUnits(150) },
  skeleton: { gap: space.md },
});
