import { useState } from 'react';
import { useData } from '../../data';
import { Button, Dialog, Field, toast } from '../../ui';

const CONFIRMATION = 'DELETE';

export function DeleteAccountDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { session } = useData();
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const confirmed = typed.trim() === CONFIRMATION;

  function close() {
    // A request that has left cannot be called back, so the dialog stays until it knows the outcome.
    if (busy) return;
    setTyped('');
    setError(undefined);
    onClose();
  }

  async function deleteAccount() {
    if (busy) return;
    if (!confirmed) return setError(`Type ${CONFIRMATION} in capital letters.`);
    setBusy(true);
    const result = await session.deleteAccount();
    setBusy(false);
    if (result.ok) toast('Your account has been deleted', { tone: 'success' });
    else setError(result.failure.message);
  }

  return (
    <Dialog
      visible={visible}
      onClose={close}
      title="Delete your account?"
      message="Your history, saved answers, trips and shared links are erased from the server and from every device. This cannot be undone."
    >
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={deleteAccount}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button variant="danger" label="Delete my account" disabled={!confirmed} busy={busy} onPress={deleteAccount} />
      <Button variant="secondary" label="Cancel" disabled={busy} onPress={close} />
    </Dialog>
  );
}
