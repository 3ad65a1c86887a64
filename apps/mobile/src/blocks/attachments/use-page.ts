import { attachmentPageSchema, type AttachmentPage } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { useData, type Result } from '../../data';

/** Nothing while it loads. It is not put in the device's store, where it would outlive its answer. */
export function usePage(id: string, page: number): { result?: Result<AttachmentPage>; retry: () => void } {
  const { api } = useData();
  const path = `/attachments/${id}/pages/${page}`;
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<{ path: string; tries: number; result: Result<AttachmentPage> }>();
  useEffect(() => {
    const leaving = new AbortController();
    void api.request(path, { schema: attachmentPageSchema, signal: leaving.signal }).then((result) => {
      if (!leaving.signal.aborted) setLoaded({ path, tries, result });
    });
    return () => leaving.abort();
  }, [api, path, tries]);
  const isCurrent = loaded?.path === path && loaded.tries === tries;
  return { result: isCurrent ? loaded.result : undefined, retry: () => setTries(tries + 1) };
}
