import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useData } from '../../data';
import { confirm } from '../../ui';
import { storing } from '../history/storing';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { Row, Section } from './Section';

export function AccountSection() {
  const { session } = useData();
  const [leaving, setLeaving] = useState(false);
  const [deleting, setDeleting] = useState(false);

  async function signOut() {
    setLeaving(true);
    const unsent = await session.signOut().finally(() => setLeaving(false));
    if (unsent === 0) return;
    const agreed = await confirm({
      title: 'Some changes have not synced',
      message: 'What you saved or deleted since this device was last online will be lost if you sign out now.',
      action: 'Sign out anyway',
      destructive: true,
    });
    if (agreed) await session.signOut({ discard: true });
  }

  return (
    <>
      <Section title="Account">
        <Row icon={LogOut} label="Sign out" busy={leaving} onPress={() => storing(signOut())} />
        <Row danger icon={Trash} label="Delete account" onPress={() => setDeleting(true)} />
      </Section>
      <DeleteAccountDialog visible={deleting} onClose={() => setDeleting(false)} />
    </>
  );
}
