import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { ease } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { makeStyles } from './theme';
import { column, radius, space } from './tokens';

const DISMISS_DISTANCE = 80;

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Shown in place of the title, which screen readers still get. */
  header?: ReactNode;
  /** False for a tall sheet that brings its own list and gutters. */
  scroll?: boolean;
  children: ReactNode;
}

function Panel({ shown, onClose, title, header, scroll = true, children }: Props & { shown: Animated.Value }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [drag] = useState(() => new Animated.Value(0));
  const { panHandlers } = PanResponder.create({
    // A phone's Modal takes every touch that nothing claims as it starts, and its children then hear of no moves.
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy, vy }) => {
      if (dy > DISMISS_DISTANCE || vy > 1) onClose();
      ease(drag, 0, 300).start();
    },
  });
  const offset = Animated.add(drag, shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }));

  return (
    <Animated.View
      style={[styles.sheet, !scroll && styles.tall, { paddingBottom: bottom, transform: [{ translateY: offset }] }]}
    >
      <View testID="sheet-handle" {...panHandlers}>
        <View style={styles.grabber} />
        <View style={styles.header}>
          <View style={styles.title}>
            {header ?? (
              <Text heading={2} variant="subtitle">
                {title}
              </Text>
            )}
          </View>
          <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
        </View>
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Animated.View>
  );
}

export function Sheet(props: Props) {
  return (
    <Overlay visible={props.visible} label={props.title} onClose={props.onClose} align="flex-end">
      {(shown) => <Panel {...props} shown={shown} />}
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    ...column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  tall: { height: '88%' },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.muted,
    opacity: 0.6,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.xl },
}));
