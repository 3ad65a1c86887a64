import { outlineOf, outlineText, shareLinkSchema, type ShareLink } from '@visual-ai-answer/contract';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import TextIcon from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useAnswer, useData } from '../../data';
import { canShareText, shareText } from '../../platform/sharing';
import { Button, Card, copy, Notice, Text, toast } from '../../ui';
import { ExportOptions } from './ExportOptions';
import { useWithdrawLink } from './use-withdraw-link';

export interface Shared {
  answerId: string;
  /** Sent in place of the answer's outline: a skill's result, as the user has left it. */
  text?: string;
}

export function ShareOptions({ answerId, text: ownText, onDone }: Shared & { onDone: () => void }) {
  const { api, sync } = useData();
  const answer = useAnswer(answerId);
  const { withdraw, problem } = useWithdrawLink();
  const [link, setLink] = useState<ShareLink>();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  if (!answer) return null;

  async function send(text: string, copied: string) {
    await (canShareText ? shareText(text) : copy(text, copied));
    onDone();
  }

  async function createLink() {
    setBusy(true);
    await sync.flush();
    const reply = await api.request('/shares', { method: 'POST', body: { answerId }, schema: shareLinkSchema });
    setBusy(false);
    setError(reply.ok ? undefined : reply.failure.message);
    if (reply.ok) setLink(reply.value);
  }

  async function withdrawLink(id: string) {
    if (!(await withdraw(id))) return;
    onDone();
    toast('Link withdrawn', { tone: 'success' });
  }

  if (link) {
    return (
      <>
        <Card>
          <Text selectable variant="callout">
            {link.url}
          </Text>
        </Card>
        {problem && <Notice role="alert" tone="warning" message={problem} />}
        <Button
          icon={canShareText ? Share : Link}
          label={canShareText ? 'Send link' : 'Copy link'}
          onPress={() => send(link.url, 'Link copied')}
        />
        <Button variant="plain" label="Withdraw link" onPress={() => withdrawLink(link.id)} />
      </>
    );
  }

  const leftOut = {
    ask: 'your earlier questions',
    trip: 'where you start from',
    skill: 'your original text or earlier versions',
    news: '',
  };
  const omission = leftOut[answer.request.kind];
  return (
    <>
      <Text variant="callout" color="muted">
        Anyone with the link can read this{omission && `, without ${omission}`}.
        {answer.request.kind === 'skill' && ' It shows later changes too.'} You can withdraw it in Settings.
      </Text>
      {error && <Notice role="alert" tone="warning" message={error} />}
      <Button icon={Link} label="Create a link" busy={busy} onPress={createLink} />
      <Button
        variant="secondary"
        icon={TextIcon}
        label={canShareText ? 'Share as text' : 'Copy as text'}
        onPress={() => send(ownText ?? outlineText(outlineOf(answer)), 'Text copied')}
      />
      {answer.request.kind === 'ask' && <ExportOptions answer={answer} onDone={onDone} />}
    </>
  );
}
