import type { ReactNode } from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from '../platform/keyboard';
import { usePresence } from './motion';
import { useColors } from './theme';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  align: 'center' | 'flex-end';
  /** `shown` runs from 0 to 1 as the overlay comes in. */
  children: (shown: Animated.Value) => ReactNode;
}

/** A dimmed layer over the app. A tap outside, Escape and Android's back button all close it. */
export function Overlay({ visible, label, onClose, align, children }: Props) {
  const colors = useColors();
  const { shown, mounted } = usePresence(visible, 260, 160);
  if (!mounted) return null;
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: shown }]} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { justifyContent: align }]}
      >
        {children(shown)}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, styles.outside]} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 }, outside: { zIndex: -1 } });
