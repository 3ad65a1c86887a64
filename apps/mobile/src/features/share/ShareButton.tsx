import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useCanKeep } from '../../data';
import { IconButton, Sheet } from '../../ui';
import { ShareOptions, type Shared } from './ShareOptions';

export function ShareButton({ answerId, text }: Shared) {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  return (
    <>
      <IconButton icon={Share} label="Share" disabled={!useCanKeep(answerId)} onPress={() => setVisible(true)} />
      <Sheet visible={visible} onClose={close} title="Share">
        <ShareOptions key={answerId} answerId={answerId} text={text} onDone={close} />
      </Sheet>
    </>
  );
}
