import { useRef, useState } from 'react';

/** Long enough for the tap that took the focus to land before anything moves. */
const LINGER_MS = 200;

/** Whether the field has the focus, or has only passed it on to the controls around it. */
export function useFocusWithin() {
  const [isFocused, setFocused] = useState(false);
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stay = () => clearTimeout(leaving.current);
  function onBlur() {
    stay();
    leaving.current = setTimeout(() => setFocused(false), LINGER_MS);
  }
  return {
    isFocused,
    leave: () => setFocused(false),
    controls: { onFocus: stay, onBlur },
    field: {
      onFocus() {
        stay();
        setFocused(true);
      },
      onBlur,
    },
  };
}
