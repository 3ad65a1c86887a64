import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardHeight } from '../platform/keyboard';
import { useLiveRole } from './announce';
import { useTallestFooter } from './footers';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

/** The room for a tab bar, or a footer at rest. */
const BAR_HEIGHT = 76;

const icons = { success: Check, info: Info, error: CircleAlert };

interface Options {
  tone?: keyof typeof icons;
  action?: { label: string; onPress: () => void };
}

export function toast(message: string, options: Options = {}): void {
  const brief = !options.action && options.tone !== 'error';
  Toast.show({ type: 'app', text1: message, props: options, visibilityTime: brief ? 2_500 : 5_000 });
}

function Bubble({ text1, isVisible, hide, props: { tone = 'info', action } }: ToastConfigParams<Options>) {
  const styles = useStyles();
  useLiveRole('alert', isVisible && text1);
  // The library avoids only iOS's keyboard. The keyboard covers the home bar, so the room for that is given back.
  const keyboard = Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom);
  const marginBottom = keyboard + Math.max(0, useTallestFooter() - BAR_HEIGHT);
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.bubble, { marginBottom }]}>
      <Icon icon={icons[tone]} size={18} color="background" />
      <Text snug variant="control" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text snug variant="label" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config = { app: (params: ToastConfigParams<Options>) => <Bubble {...params} /> };

/** Toasts float above the tab bar or footer, clear of the header's controls. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="app"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottom + BAR_HEIGHT + space.md}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.ink,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { justifyContent: 'center', paddingLeft: space.sm },
}));
