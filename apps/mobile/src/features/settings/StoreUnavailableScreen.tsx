import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Platform } from 'react-native';
import { useSession } from '../../data';
import { takeOverFromOtherTab } from '../../platform/database';
import { EmptyState, Screen } from '../../ui';

const remedy = Platform.select({
  web: 'Open the app over HTTPS or at localhost, outside private browsing, and check that the disk is not full.',
  default: 'Free some space, then open the app again.',
});

export function StoreUnavailableScreen() {
  const { status } = useSession();
  return (
    <Screen>
      {status === 'otherTab' ? (
        <EmptyState
          icon={AppWindow}
          title="Open in another tab"
          message="Your answers are kept on this device, and one tab can use them at a time."
          action={{ label: 'Use it here', onPress: takeOverFromOtherTab }}
        />
      ) : (
        <EmptyState icon={HardDrive} title="Can't open this device's storage" message={remedy} />
      )}
    </Screen>
  );
}
