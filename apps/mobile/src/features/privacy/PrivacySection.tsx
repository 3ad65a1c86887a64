import type { ThirdParty } from '@visual-ai-answer/contract';
import Globe from 'lucide-react-native/icons/globe';
import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { consentKey, useData, useStoredValue } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Sheet, toast } from '../../ui';
import { Row, Section } from '../settings/Section';
import { ServiceList } from './ServiceList';

export function PrivacySection() {
  const navigation = useAppNavigation();
  const { consent } = useData();
  const [agreed] = useStoredValue<ThirdParty[]>(consentKey, []);
  const [open, setOpen] = useState(false);

  function withdraw() {
    setOpen(false);
    consent.withdraw();
    toast('You will be asked again before anything is sent', { tone: 'success' });
  }
  return (
    <>
      <Section title="Privacy">
        <Row icon={Shield} label="Privacy notice" value="" onPress={() => navigation.navigate('Privacy')} />
        {agreed.length > 0 && (
          <Row icon={Globe} label="Outside services" value="Allowed" onPress={() => setOpen(true)} />
        )}
      </Section>
      <Sheet visible={open} onClose={() => setOpen(false)} title="Outside services">
        <ServiceList parties={agreed} />
        <Button variant="danger" label="Withdraw consent" onPress={withdraw} />
      </Sheet>
    </>
  );
}
