import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useConnection, useData, useSession, useSyncState } from '../../data';
import { Notice } from '../../ui';

/** Says why the account is not syncing, when it is not. */
export function SyncNotice() {
  const { session, sync } = useData();
  const signedIn = useSession();
  const connection = useConnection();
  const failure = useSyncState((state) => state.failure);
  const refusal = useSyncState((state) => state.refusal);
  const unsent = useSyncState((state) => state.unsent > 0);
  const outlook = unsent ? 'Your changes will sync later.' : 'You can still read.';

  if (connection === 'offline') return <Notice icon={WifiOff} message={`No connection. ${outlook}`} />;
  if (signedIn.status === 'signedIn' && signedIn.expired) {
    const action = { label: 'Sign in', onPress: session.signInAgain };
    return <Notice tone="warning" icon={LogIn} message="Your session has ended, so nothing syncs." action={action} />;
  }
  if (refusal)
    return <Notice tone="warning" icon={CloudOff} message={`A change stays on this device only. ${refusal}`} />;
  if (!failure || failure.kind === 'offline' || failure.kind === 'signedOut') return null;
  const reason = failure.kind === 'unreachable' ? `Can't reach the server. ${outlook}` : failure.message;
  return <Notice icon={CloudOff} message={reason} action={{ label: 'Retry', onPress: () => void sync.run() }} />;
}
