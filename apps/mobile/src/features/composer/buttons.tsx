import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { ActivityIndicator, View } from 'react-native';
import { Icon, IconButton, makeStyles, radius, Touchable, useColors } from '../../ui';
import { silence } from '../voice/reading';

export function StopButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Stop" onPress={onPress} style={styles.round}>
      <View style={[styles.round, styles.stop]}>
        <Icon icon={Square} size={12} color="background" filled />
      </View>
    </Touchable>
  );
}

export function SilenceButton() {
  return <IconButton icon={VolumeX} color="accent" label="Silence" onPress={() => silence()} />;
}

interface SendProps {
  label: string;
  isWaiting: boolean;
  /** The message has left, and its reply takes a while. */
  isSlow: boolean;
  onSend: () => void;
  onHoldBack: () => void;
}

export function SendButton({ label, isWaiting, isSlow, onSend, onHoldBack }: SendProps) {
  const styles = useStyles();
  const { accent } = useColors();
  if (!isWaiting && !isSlow) return <IconButton variant="primary" icon={ArrowUp} label={label} onPress={onSend} />;
  const state = isWaiting
    ? { 'aria-label': 'Don’t send yet', onPress: onHoldBack }
    : { 'aria-label': label, 'aria-busy': true };
  return (
    <Touchable {...state} style={[styles.round, styles.waiting]}>
      <ActivityIndicator aria-hidden color={accent} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  stop: { width: 36, height: 36, backgroundColor: colors.ink },
  waiting: { backgroundColor: colors.tint },
}));
