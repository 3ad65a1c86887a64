import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  /** The screen's level 1 heading. Leave it out when the content has its own. */
  title?: string;
  /** A tab's header: a large title and no way back. */
  large?: boolean;
  /** Controls at the right. */
  children?: ReactNode;
}

export function Header({ title, large, children }: Props) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />}
      <View style={styles.title}>
        {title ? (
          <Text snug heading={1} variant={large ? 'display' : 'label'} numberOfLines={large ? undefined : 2}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  large: {
    flexWrap: 'wrap',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingTop: 24,
    paddingBottom: space.md,
  },
  // As tall as a button, so that a title stands at the same height with one beside it.
  title: { flexGrow: 1, flexShrink: 1, minHeight: 48, justifyContent: 'center' },
});
