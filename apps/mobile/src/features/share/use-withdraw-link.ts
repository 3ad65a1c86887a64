import { useState } from 'react';
import { useData } from '../../data';

/** The problem is for the sheet to show, because a toast would be drawn under it. */
export function useWithdrawLink() {
  const { links } = useData();
  const [problem, setProblem] = useState<string>();

  /** Resolves to whether the link is gone. */
  async function withdraw(id: string): Promise<boolean> {
    const reply = await links.withdraw(id);
    setProblem(reply.ok ? undefined : reply.failure.message);
    return reply.ok;
  }
  return { withdraw, problem };
}
