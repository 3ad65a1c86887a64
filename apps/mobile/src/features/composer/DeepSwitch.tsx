import Telescope from 'lucide-react-native/icons/telescope';
import { Chip, haptics } from '../../ui';

export function DeepSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  function toggle() {
    haptics.select();
    onChange(!isOn);
  }
  return (
    <Chip
      icon={Telescope}
      label="Deep"
      aria-label="Deep research"
      accessibilityHint="Reads many pages and writes a report"
      selected={isOn}
      onPress={toggle}
    />
  );
}
