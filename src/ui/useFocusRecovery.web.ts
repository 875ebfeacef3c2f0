import { useEffect } from 'react';

const all = (selector: string) => [
  ...document.querySelectorAll<HTMLElement>(selector),
];

function neighbourOf(control: Element): HTMLElement | null | undefined {
  const rows = all('[data-row]');
  const index = rows.findIndex((row) => row.contains(control));
  if (index < 0) return null;
  return (rows[index + 1] ?? rows[index - 1])?.querySelector<HTMLElement>(
    // The row's title, so that a second Enter finishes or deletes nothing.
    'button[aria-describedby]',
  );
}

/** A page drops focus when the focused control goes. This hands it to a place that `ui/focusMarks` marks. */
export function useFocusRecovery(): void {
  useEffect(() => {
    // The first field takes focus before this runs.
    let focused = document.activeElement;
    let neighbour: HTMLElement | null | undefined;

    function remember({ target }: FocusEvent): void {
      // A sheet gives focus back to its opener, so it is the opener that counts.
      if (!(target instanceof Element) || target.closest('dialog')) return;
      focused = target;
      neighbour = neighbourOf(target);
    }

    const observer = new MutationObserver(() => {
      if (focused?.isConnected) {
        neighbour = neighbourOf(focused);
        return;
      }
      if (document.activeElement !== document.body) return;
      const next = neighbour?.isConnected
        ? neighbour
        : all('[data-landing]').at(-1);
      next?.focus({ preventScroll: true });
      if (next?.matches(':focus-visible'))
        next.scrollIntoView({ block: 'nearest' });
    });

    observer.observe(document.body, { subtree: true, childList: true });
    document.addEventListener('focusin', remember);
    return () => {
      observer.disconnect();
      document.removeEventListener('focusin', remember);
    };
  }, []);
}
