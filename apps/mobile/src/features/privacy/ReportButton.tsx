import { reportReasons, type ReportReason } from '@visual-ai-answer/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../data';
import { Button, Chip, IconButton, Notice, Sheet, space, Text, toast } from '../../ui';

export function ReportButton({ answerId }: { answerId: string }) {
  const { api } = useData();
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState<ReportReason>();
  const [sending, setSending] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function send() {
    setSending(true);
    const sent = await api.request('/reports', { method: 'POST', body: { answerId, reason } });
    setSending(false);
    setProblem(sent.ok ? undefined : sent.failure.message);
    if (!sent.ok) return;
    setOpen(false);
    toast('Reported. Thank you.', { tone: 'success' });
  }
  return (
    <>
      <IconButton quiet icon={Flag} label="Report" onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title="What is wrong with this?">
        <View style={styles.reasons}>
          {(Object.keys(reportReasons) as ReportReason[]).map((name) => (
            <Chip key={name} label={reportReasons[name]} selected={name === reason} onPress={() => setReason(name)} />
          ))}
        </View>
        <Text variant="callout" color="muted">
          The people who run this server will be able to read this answer and what you asked.
        </Text>
        {problem && <Notice tone="danger" message={problem} />}
        <Button label="Send report" disabled={!reason} busy={sending} onPress={() => void send()} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
