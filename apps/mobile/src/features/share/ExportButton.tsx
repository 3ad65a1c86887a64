import type { Answer } from '@visual-ai-answer/contract';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { IconButton, Sheet } from '../../ui';
import { ExportOptions } from './ExportOptions';

export function ExportButton({ answer }: { answer: Answer }) {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  return (
    <>
      <IconButton quiet icon={Download} label="Export" onPress={() => setVisible(true)} />
      <Sheet visible={visible} onClose={close} title="Export the report">
        <ExportOptions answer={answer} onDone={close} />
      </Sheet>
    </>
  );
}
