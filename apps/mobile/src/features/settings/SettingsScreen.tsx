import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { useSyncOnFocus, useUser } from '../../data';
import { Card, Header, Icon, makeStyles, radius, Screen, space, Text, useTextRoom } from '../../ui';
import { PrivacySection } from '../privacy/PrivacySection';
import { AboutMeSection } from './AboutMeSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { SyncNotice } from './SyncNotice';

function Identity() {
  const styles = useStyles();
  const { email, phone } = useUser();
  const { isCramped } = useTextRoom();
  return (
    <Card style={styles.identity}>
      {!isCramped && (
        <View style={styles.badge}>
          <Icon icon={email ? Mail : Smartphone} size={20} color="accent" />
        </View>
      )}
      <View style={styles.address}>
        <Text variant="caption" color="muted">
          Signed in as
        </Text>
        <Text selectable variant="label">
          {email ?? phone}
        </Text>
      </View>
    </Card>
  );
}

export function SettingsScreen() {
  useSyncOnFocus();
  return (
    <Screen header={<Header large title="Settings" />}>
      <SyncNotice />
      <Identity />
      <AboutMeSection />
      <PreferencesSection />
      <DataSection />
      <PrivacySection />
      <AccountSection />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
  address: { flex: 1 },
}));
