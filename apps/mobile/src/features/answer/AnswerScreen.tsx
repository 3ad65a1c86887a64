import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAnswer, useThread } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, Header, makeStyles, Screen, space, useReducedMotion, type ScrollHandle } from '../../ui';
import { FollowUpBar } from './FollowUpBar';
import { SourcesButton } from './SourcesButton';
import { Turn } from './Turn';

function ThreadHeader({ id }: { id: string }) {
  const answer = useAnswer(id);
  return (
    <Header title={answer === null ? 'Answer' : undefined}>
      <SourcesButton sources={answer?.sources ?? []} />
    </Header>
  );
}

function ThreadFooter({ lastId, shownId }: { lastId: string; shownId: string }) {
  const last = useAnswer(lastId);
  return last ? <FollowUpBar answer={last} shownId={shownId} /> : null;
}

function Gone({ id, onLeave }: { id: string; onLeave: () => void }) {
  if (useAnswer(id) !== null) return null;
  return (
    <EmptyState
      icon={SearchX}
      title="This answer is gone"
      message="It is no longer in your History or Saved."
      action={{ label: 'Ask something new', onPress: onLeave }}
    />
  );
}

/** A thread on one screen. The header's sources, the bookmark and sharing follow the turn that is being read. */
export function AnswerScreen({ route, navigation }: ScreenProps<'Answer'>) {
  const { id } = route.params;
  const styles = useStyles();
  const ids = useThread(id);
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollHandle>(null);
  const [viewport, setViewport] = useState(0);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [scrolledTo, setScrolledTo] = useState<string>();

  const topOf = (turn: string) =>
    ids.slice(0, ids.indexOf(turn)).reduce((sum, above) => sum + (heights[above] ?? 0), 0);
  const lastId = ids.at(-1) ?? id;
  const shownId = scrolledTo && ids.includes(scrolledTo) ? scrolledTo : id;

  // The turn that was opened or just asked comes to the top, unless the user has taken over the scrolling.
  const target = topOf(id);
  const placed = useRef<{ id: string; until: number }>(undefined);
  useEffect(() => {
    const glides = animated && placed.current !== undefined && placed.current.id !== id;
    if (placed.current?.id !== id) placed.current = { id, until: Date.now() + 1_000 };
    if (Date.now() < placed.current.until) scroller.current?.scrollTo({ y: target && target + 1, animated: glides });
  }, [animated, id, target]);

  return (
    <Screen
      header={<ThreadHeader id={shownId} />}
      footer={<ThreadFooter lastId={lastId} shownId={shownId} />}
      contentStyle={styles.content}
      scrollProps={{
        ref: scroller,
        tabIndex: 0,
        scrollEventThrottle: 100,
        keyboardDismissMode: 'interactive',
        onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout.height),
        onScroll: ({ nativeEvent: { contentOffset } }) =>
          setScrolledTo(ids.findLast((turn) => topOf(turn) <= contentOffset.y + viewport / 3)),
      }}
    >
      <Gone id={id} onLeave={() => navigation.popTo('Tabs', { screen: 'Ask' })} />
      {ids.map((turn, index) => (
        <View
          key={turn}
          onLayout={({ nativeEvent: { layout } }) => {
            if (turn !== lastId && layout.height > 0) setHeights((known) => ({ ...known, [turn]: layout.height }));
          }}
          // A follow-up gets a screen's height at once, so that it can stand at the top while it grows.
          style={[index > 0 && styles.later, turn === lastId ? index > 0 && { minHeight: viewport } : styles.earlier]}
        >
          <Turn
            id={turn}
            first={index === 0}
            last={turn === lastId}
            onReplaced={(newId) => navigation.setParams({ id: newId })}
          />
        </View>
      ))}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { gap: 0 },
  earlier: { paddingBottom: space.gutter },
  later: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.line },
}));
