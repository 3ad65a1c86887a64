import { markdownFileOf, outlineOf, type Answer } from '@visual-ai-answer/contract';
import FileCode from 'lucide-react-native/icons/file-code';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useData } from '../../data';
import { absoluteUrl } from '../../data/saved-photos';
import { sharePdf } from '../../platform/pdf';
import { shareFile } from '../../platform/sharing';
import { Button, Notice } from '../../ui';

/** At four bytes a letter, a name stays under the 255 that file systems allow. */
const NAME_CHARS = 60;
const PRINTABLE_MS = 60_000;

function fileNameOf(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join(' ') ?? 'Report';
  return Array.from(words).slice(0, NAME_CHARS).join('').trim();
}

/** Markdown is written on the device. The PDF's page comes from the server. */
export function ExportOptions({ answer, onDone }: { answer: Answer; onDone: () => void }) {
  const { api, env, sync } = useData();
  const [printing, setPrinting] = useState(false);
  const [error, setError] = useState<string>();
  const handOver = (sharing: Promise<void>) =>
    sharing.then(onDone, () => setError('The file could not be made. Try again.'));

  async function exportPdf() {
    setError(undefined);
    setPrinting(true);
    await sync.flush();
    const page = await api.text(`/answers/${answer.id}/print`, { timeoutMs: PRINTABLE_MS });
    if (page.ok) await handOver(sharePdf(`${fileNameOf(outlineOf(answer).title)}.pdf`, page.value));
    else setError(page.failure.message);
    setPrinting(false);
  }

  function exportMarkdown() {
    const outline = outlineOf(answer);
    const text = markdownFileOf(outline, (url) => absoluteUrl(env.serverUrl, url));
    return handOver(shareFile({ name: `${fileNameOf(outline.title)}.md`, type: 'text/markdown', text }));
  }

  return (
    <>
      {error && <Notice role="alert" tone="warning" message={error} />}
      <Button variant="secondary" icon={FileDown} label="Export as PDF" busy={printing} onPress={exportPdf} />
      <Button variant="secondary" icon={FileCode} label="Export as Markdown" onPress={exportMarkdown} />
    </>
  );
}
