import { useFocusEffect } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAnswer, useCurrentId, useStreamingId, useThread } from '../../data';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button, EmptyState, Header, makeStyles, Screen, space, useReducedMotion, type ScrollHandle } from '../../ui';
import { silence } from '../voice/reading';
import { FollowUpBar } from './FollowUpBar';
import { SourcesButton } from './sources/SourcesButton';
import { Turn } from './Turn';
import { useAskAgain } from './use-ask-again';

function ThreadHeader({ id, onReplaced }: { id: string; onReplaced: (newId: string) => void }) {
  const answer = useAnswer(id);
  const { refresh } = useAskAgain(id, onReplaced);
  return (
    <Header>
      {answer && <SourcesButton answer={answer} onAnswerAgain={answer.request.kind === 'ask' ? refresh : undefined} />}
    </Header>
  );
}

/** Stop is for whichever turn is being written, and a follow-up waits for it. */
function ThreadFooter({ ids, shownId }: { ids: string[]; shownId: string }) {
  const answer = useAnswer(useStreamingId(ids) ?? ids.at(-1));
  return answer ? <FollowUpBar answer={answer} shownId={shownId} /> : null;
}

/** How long earlier turns may take to load and find their heights. */
const PLACING_MS = 1_000;
/** A long thread opens with this many turns before the one that was asked for, and unfolds as many at a time. */
const EARLIER_TURNS = 3;

/** A thread on one screen. The header's sources, the bookmark and sharing follow the turn that is being read. */
function Thread({ id }: { id: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const thread = useThread(id);
  const [opened] = useState(id);
  const openedTurn = useCurrentId(opened);
  const [earlier, setEarlier] = useState(EARLIER_TURNS);
  const folded = Math.max(0, thread.indexOf(thread.includes(openedTurn) ? openedTurn : id) - earlier);
  const ids = thread.slice(folded);
  const still = useReducedMotion();
  const scroller = useRef<ScrollHandle>(null);
  const [viewport, setViewport] = useState(0);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [scrolledTo, setScrolledTo] = useState<string>();
  useFocusEffect(useCallback(() => () => silence(), []));

  const topOf = (turn: string) =>
    ids.slice(0, ids.indexOf(turn)).reduce((sum, above) => sum + (heights[above] ?? 0), 0);
  const lastId = ids.at(-1) ?? id;
  const shownId = scrolledTo && ids.includes(scrolledTo) ? scrolledTo : id;
  const show = (newId: string) => navigation.setParams({ id: newId });

  // The turn that was opened starts at the top, and one that was just asked scrolls there.
  const target = topOf(id);
  const alone = ids.length === 1 && id === opened;
  const measured = id in heights;
  const placing = useRef<{ id: string; until: number; animated: boolean; y?: number }>(undefined);
  const offset = useRef(0);
  useEffect(() => {
    if (placing.current?.id !== id) {
      placing.current = { id, until: Infinity, animated: !still && placing.current !== undefined };
    }
    // The turns above may load long after this one, and its time then starts again.
    if (target > 0 && !placing.current.y && placing.current.until > 0) placing.current.until = Infinity;
    // A slow device may lay the turn out late, so the time counts from then.
    if (measured) placing.current.until = Math.min(placing.current.until, Date.now() + PLACING_MS);
    const { until, animated, y } = placing.current;
    // Turns above may change height later still. The turn keeps its place unless the reader has scrolled away.
    const isUnmoved = y !== undefined && Math.abs(offset.current - y) < 2;
    if (alone || (Date.now() >= until && !isUnmoved)) return;
    placing.current.y = target && target + 1;
    scroller.current?.scrollTo({ y: placing.current.y, animated: animated && Date.now() < until });
  }, [still, id, target, viewport, alone, measured]);

  function unfold() {
    placing.current = { id, until: 0, animated: false };
    setEarlier(earlier + EARLIER_TURNS);
  }

  return (
    <Screen
      header={<ThreadHeader id={shownId} onReplaced={show} />}
      footer={<ThreadFooter ids={ids} shownId={shownId} />}
      contentStyle={styles.content}
      scrollProps={{
        ref: scroller,
        tabIndex: 0,
        keyboardDismissMode: 'interactive',
        // As transitions, measurements do not make React start over on an answer that it is still drawing.
        onLayout: ({ nativeEvent: { layout } }) => startTransition(() => setViewport(layout.height)),
        onScroll: ({ nativeEvent: { contentOffset } }) => {
          offset.current = contentOffset.y;
          setScrolledTo(ids.findLast((turn) => topOf(turn) <= contentOffset.y + viewport / 3));
        },
      }}
    >
      {ids.map((turn, index) => (
        <View
          key={turn}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > 0) startTransition(() => setHeights((known) => ({ ...known, [turn]: layout.height })));
          }}
          // A follow-up gets a screen's height at once, so that it can stand at the top while it grows.
          style={[styles.turn, index > 0 && styles.later, index > 0 && turn === lastId && { minHeight: viewport }]}
        >
          {index === 0 && folded > 0 && (
            <Button variant="plain" icon={ChevronUp} label={`Show earlier questions (${folded})`} onPress={unfold} />
          )}
          <Turn id={turn} first={index === 0} last={turn === lastId} onReplaced={show} />
        </View>
      ))}
    </Screen>
  );
}

export function AnswerScreen({ route, navigation }: ScreenProps<'Answer'>) {
  const id = useCurrentId(route.params.id);
  if (useAnswer(id) !== null) return <Thread id={id} />;
  return (
    <Screen header={<Header title="Answer" />}>
      <EmptyState
        icon={SearchX}
        title="This answer is gone"
        message="It is no longer in your History or Saved."
        action={{ label: 'Ask something new', onPress: () => navigation.popTo('Tabs', { screen: 'Ask' }) }}
      />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { gap: 0, paddingBottom: 0 },
  turn: { paddingBottom: space.gutter },
  later: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.line },
}));
