import { useStore } from 'zustand';
import { useData } from '../../data';
import { useServerConfig } from '../../server-config';
import { Button, Dialog } from '../../ui';
import { ServiceList } from './ServiceList';

/** Opens when a request is about to reach an outside service that the user has not agreed to. */
export function ConsentDialog() {
  const { parties, reply } = useStore(useData().consent.question);
  useServerConfig(); // Keeps the list of services fresh, so that a question seldom waits for it.
  return (
    <Dialog
      visible={Boolean(reply)}
      onClose={() => reply?.(false)}
      title="Send your words to outside services?"
      message="They are not told who you are. You can withdraw your consent in Settings."
      actions={
        <>
          <Button label="Allow" onPress={() => reply?.(true)} />
          <Button label="Not now" variant="secondary" onPress={() => reply?.(false)} />
        </>
      }
    >
      <ServiceList parties={parties} />
    </Dialog>
  );
}
