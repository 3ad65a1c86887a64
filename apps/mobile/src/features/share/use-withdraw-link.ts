import { useState } from 'react';
import { useData } from '../../data';

/** The problem is for the sheet to show, because a toast would be drawn under it. */
export function useWithdrawLink() {
  const { api } = useData();
  const [problem, setProblem] = useState<string>();

  /** Resolves to whether the link is gone. */
  async function withdraw(id: string): Promise<boolean> {
    const reply = await api.request(`/shares/${id}`, { method: 'DELETE' });
    const gone = reply.ok || (reply.failure.kind === 'refused' && reply.failure.status === 404);
    setProblem(gone ? undefined : reply.failure.message);
    return gone;
  }
  return { withdraw, problem };
}
