import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from '../platform/keyboard';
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
  return (
    <View style={[styles.screen, edges]}>
      {/* The keyboard covers the home bar, so the footer's room for it is given back. */}
      <KeyboardAvoidingView
        enabled={Boolean(footer) || !scroll}
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
      >
        {header && <View style={styles.column}>{header}</View>}
        {scroll ? (
          <KeyboardAwareScrollView
            enabled={!footer}
            bottomOffset={ROOM_UNDER_FIELD}
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            contentContainerStyle={[styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>
            <View style={styles.footerRow}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column,
  content: { ...column, flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
  footerRow: { ...column, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, paddingHorizontal: space.lg },
}));
