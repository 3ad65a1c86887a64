import { setStringAsync } from 'expo-clipboard';
import { useData } from '../../data';
import { toast } from '../../ui';

export async function copy(text: string, done: string): Promise<void> {
  if (await setStringAsync(text)) toast(done, { tone: 'success' });
  else toast("Couldn't copy", { tone: 'error' });
}

/** Resolves to whether the link is gone. */
export function useWithdrawLink(): (id: string) => Promise<boolean> {
  const { api } = useData();
  return async (id) => {
    const reply = await api.request(`/shares/${id}`, { method: 'DELETE' });
    const failure =
      reply.ok || (reply.failure.kind === 'refused' && reply.failure.status === 404) ? null : reply.failure;
    toast(failure?.message ?? 'Link withdrawn', { tone: failure ? 'error' : 'success' });
    return !failure;
  };
}
