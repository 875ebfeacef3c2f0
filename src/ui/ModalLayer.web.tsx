import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';

import type { ModalLayerProps } from './ModalLayer';

/** The browser's own dialog keeps focus inside and closes on Escape. */
export function ModalLayer({
  label,
  onClose,
  children,
}: ModalLayerProps): ReactNode {
  const ref = useRef<HTMLDialogElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useLayoutEffect(() => ref.current?.showModal(), []);
  useEffect(
    () => () => {
      if (document.activeElement === document.body)
        opener?.focus({ preventScroll: true });
    },
    [opener],
  );

  return (
    <dialog ref={ref} aria-label={label} onCancel={onClose} style={FULL_WINDOW}>
      {children}
    </dialog>
  );
}

const FULL_WINDOW: CSSProperties = {
  display: 'flex',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  margin: 0,
  padding: 0,
  border: 0,
  overflow: 'hidden',
  background: 'none',
};
