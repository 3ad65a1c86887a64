import Telescope from 'lucide-react-native/icons/telescope';
import { Chip, haptics, IconButton, useTextRoom } from '../../ui';

export function DeepSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { isCramped } = useTextRoom();
  function toggle() {
    haptics.select();
    onChange(!isOn);
  }
  const shared = {
    icon: Telescope,
    accessibilityHint: 'Reads many pages and writes a report',
    selected: isOn,
    onPress: toggle,
  };
  if (isCramped) return <IconButton quiet label="Deep research" {...shared} />;
  return <Chip label="Deep" aria-label="Deep research" {...shared} />;
}
