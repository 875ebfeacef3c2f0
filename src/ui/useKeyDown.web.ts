import { useEffect, useEffectEvent } from 'react';

/** Hears each key pressed while no sheet is open, fields included. Held keys count once. */
export function useKeyDown(listener: (event: KeyboardEvent) => void): void {
  const onKeyDown = useEffectEvent(listener);
  useEffect(() => {
    const hear = (event: KeyboardEvent) =>
      event.repeat ||
      document.querySelector('dialog[open]') ||
      onKeyDown(event);
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, []);
}
