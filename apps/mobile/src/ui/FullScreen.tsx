import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useReducedMotion } from './motion';
import { useColors } from './theme';
import { space } from './tokens';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreen({ visible, label, onClose, children }: Props) {
  const { top, bottom, right } = useSafeAreaInsets();
  const { background } = useColors();
  const animation = useReducedMotion() ? 'none' : 'fade';
  if (!visible) return null;
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      aria-label={label}
      onRequestClose={onClose}
    >
      <IconButton
        icon={X}
        label="Close"
        variant="secondary"
        onPress={onClose}
        style={[styles.close, { top: top + space.md, right: right + space.lg }]}
      />
      <View onAccessibilityEscape={onClose} style={{ flex: 1, paddingBottom: bottom, backgroundColor: background }}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ close: { position: 'absolute', zIndex: 1 } });
