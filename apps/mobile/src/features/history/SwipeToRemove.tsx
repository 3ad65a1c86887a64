import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { ease, haptics, Icon, makeStyles, space } from '../../ui';

const START_DISTANCE = 12;
const REMOVE_DISTANCE = 96;
const OFF_SCREEN = 700;
/** A mouse swipe ends with a click on the row, which must not open it. */
const CLICK_AFTER_SWIPE_MS = 300;

interface Props {
  onRemove: () => void;
  children: (wasSwiped: () => boolean) => ReactNode;
}

function createSwipe(onStart: () => void, onRemove: () => void) {
  const shift = new Animated.Value(0);
  let movedAt = 0;
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderGrant: onStart,
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_, { dx }) => shift.setValue(dx),
    onPanResponderTerminate: () => ease(shift, 0).start(),
    onPanResponderRelease(_, { dx }) {
      movedAt = Date.now();
      if (Math.abs(dx) < REMOVE_DISTANCE) return ease(shift, 0).start();
      haptics.tap();
      ease(shift, Math.sign(dx) * OFF_SCREEN, 160).start(() => {
        onRemove();
        // The list may keep this row mounted, and show it again after Undo.
        setTimeout(() => shift.setValue(0), CLICK_AFTER_SWIPE_MS);
      });
    },
  });
  return { shift, panHandlers, wasSwiped: () => Date.now() - movedAt < CLICK_AFTER_SWIPE_MS };
}

/** A row that is removed by a swipe to either side. Give it a `key`: it keeps its first `onRemove`. */
export function SwipeToRemove({ onRemove, children }: Props) {
  const styles = useStyles();
  // Few rows are ever swiped, so what lies behind one is drawn only then.
  const [swiped, setSwiped] = useState(false);
  const [{ shift, panHandlers, wasSwiped }] = useState(() => createSwipe(() => setSwiped(true), onRemove));
  return (
    <View style={styles.frame}>
      {swiped && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon icon={Trash} color="danger" />
          <Icon icon={Trash} color="danger" />
        </View>
      )}
      <Animated.View {...panHandlers} style={[styles.row, { transform: [{ translateX: shift }] }]}>
        {children(wasSwiped)}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden' },
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    backgroundColor: colors.dangerTint,
  },
  // In a browser, a sideways drag would otherwise select text or scroll the page instead.
  row: { backgroundColor: colors.background, userSelect: 'none', ...({ touchAction: 'pan-y' } as object) },
}));
