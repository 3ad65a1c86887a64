import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useData } from '../../data';
import { shareFile } from '../../platform/sharing';
import { toast } from '../../ui';
import { storing } from '../history/storing';
import { useClearHistory } from '../history/useClearHistory';
import { SharedLinksSheet } from '../share/SharedLinksSheet';
import { Row, Section } from './Section';

export function DataSection() {
  const { api, sync } = useData();
  const { clear, clearing } = useClearHistory();
  const [showingLinks, setShowingLinks] = useState(false);
  const [exporting, setExporting] = useState(false);

  async function exportData() {
    setExporting(true);
    await sync.flush();
    const reply = await api.text('/me/export', { timeoutMs: 300_000 });
    setExporting(false);
    if (reply.ok) storing(shareFile({ name: 'visual-ai-answer.json', type: 'application/json', text: reply.value }));
    else toast(reply.failure.message, { tone: 'error' });
  }

  return (
    <>
      <Section title="Your data">
        <Row icon={Link} label="Shared links" value="" onPress={() => setShowingLinks(true)} />
        <Row icon={Download} label="Export my data" busy={exporting} onPress={exportData} />
        <Row icon={Eraser} label="Clear history" busy={clearing} onPress={clear} />
      </Section>
      <SharedLinksSheet visible={showingLinks} onClose={() => setShowingLinks(false)} />
    </>
  );
}
