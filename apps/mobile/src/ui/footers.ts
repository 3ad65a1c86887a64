import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useHeights = create<Record<string, number>>(() => ({}));

/** Keeps toasts above a footer of this height. */
export function useFooterRoom(height: number): void {
  const id = useId();
  useEffect(() => {
    if (height <= 0) return;
    useHeights.setState({ [id]: height });
    return () => useHeights.setState(({ [id]: _, ...others }) => others, true);
  }, [id, height]);
}

export const useTallestFooter = () => useHeights((heights) => Math.max(0, ...Object.values(heights)));
