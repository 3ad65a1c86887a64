import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { startTransition, use, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from '../platform/keyboard';
import { useFooterRoom } from './footers';
import { makeStyles } from './theme';
import { column, space } from './tokens';

export type ScrollHandle = ComponentRef<typeof KeyboardAwareScrollView>;

/** Enough for the field's error and the button after it. */
const ROOM_UNDER_FIELD = 96;

interface Props {
  header?: ReactNode;
  /** A row that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, which then also brings its own gutters. */
  scroll?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollHandle> };
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps content clear of the notch, the home bar and the keyboard, in one readable column. */
export function Screen({ header, footer, scroll = true, scrollProps, contentStyle, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const [scrolled, setScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useFooterRoom(footer ? footerHeight - bottom : 0);
  return (
    <View style={[styles.screen, edges]}>
      {header && (
        <View style={[styles.header, scrolled && styles.ruled]}>
          <View style={styles.column}>{header}</View>
        </View>
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={ROOM_UNDER_FIELD + (footer ? footerHeight - bottom : 0)}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          {...scrollProps}
          onScroll={(event) => {
            setScrolled(event.nativeEvent.contentOffset.y > 0);
            scrollProps?.onScroll?.(event);
          }}
          contentContainerStyle={[styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {/* The keyboard covers the home bar, so the footer's room for it is given back. */}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent: { layout } }) => startTransition(() => setFooterHeight(layout.height))}
          style={[styles.footer, { paddingBottom: space.md + bottom }]}
        >
          <View style={styles.footerRow}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column,
  header: { marginBottom: -1, zIndex: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  ruled: { borderColor: colors.line },
  content: { ...column, flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  footerRow: { ...column, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, paddingHorizontal: space.lg },
}));
