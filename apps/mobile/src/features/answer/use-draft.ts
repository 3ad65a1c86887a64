import { useRef, useState } from 'react';
import { useStoredValue } from '../../data';

const PAUSE_MS = 500;

/** Unsent text, stored when typing pauses: a write for each key would stand in the way of the cache lookup. */
export function useDraft(key: `draft:${string}`, initial = ''): [string, (text: string) => void] {
  const [stored, store] = useStoredValue(key, initial);
  const [typed, setTyped] = useState<string>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function type(text: string) {
    setTyped(text);
    clearTimeout(timer.current);
    // It outlives the screen, so that leaving mid-word loses nothing.
    timer.current = setTimeout(
      () => {
        store(text);
        setTyped(undefined);
      },
      text ? PAUSE_MS : 0,
    );
  }
  return [typed ?? stored, type];
}
