import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWindowDimensions, View } from 'react-native';
import { column, haptics, Icon, makeStyles, radius, space, Text, Touchable, type Glyph } from '../ui';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, Glyph> = { Ask: Sparkles, Saved: Bookmark, History, Settings };

/** On a tablet or a desktop the tabs stand at the side, where there is room to spare. */
export function useTabsAtSide(): boolean {
  return useWindowDimensions().width >= 900;
}

/** Unlike the stock bar, it grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const atSide = useTabsAtSide();
  const frame = atSide
    ? [styles.rail, { paddingTop: insets.top + space.xl, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }];
  return (
    <View style={frame}>
      <View role="tablist" style={atSide ? styles.railTabs : styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const color = selected ? 'accent' : 'muted';
          const open = () => {
            haptics.select();
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={[styles.tab, atSide && styles.railTab, atSide && selected && styles.current]}
            >
              <Icon icon={icons[name as keyof TabRoutes]} size={22} color={color} />
              <Text snug variant="micro" color={color} numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  tabs: { ...column, flexDirection: 'row' },
  rail: { borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  railTabs: { gap: space.sm, paddingHorizontal: space.md },
  railTab: { paddingHorizontal: space.xs, paddingBottom: 9, borderRadius: radius.md },
  current: { backgroundColor: colors.tint },
  // Names of one width keep the tabs evenly spaced until large text needs more.
  name: { minWidth: 56, textAlign: 'center' },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 64, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 2 },
}));
