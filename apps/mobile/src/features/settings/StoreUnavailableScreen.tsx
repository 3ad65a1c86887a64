import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Platform } from 'react-native';
import { useSession } from '../../data';
import { takeOverFromOtherTab } from '../../platform/database';
import { EmptyState, Screen } from '../../ui';

const fault = Platform.select<{ title?: string; message: string }>({
  // Over plain HTTP a browser offers neither locks nor private files.
  web: globalThis.isSecureContext
    ? { message: 'Open the app outside private browsing, and check that the disk is not full.' }
    : {
        title: 'This address is not secure',
        message:
          'Browsers let the app keep your answers only over HTTPS. Open its https:// address, or localhost on the machine that runs it.',
      },
  default: { message: 'Free some space, then open the app again.' },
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
        <EmptyState
          icon={HardDrive}
          title={fault.title ?? "Can't open this device's storage"}
          message={fault.message}
        />
      )}
    </Screen>
  );
}
