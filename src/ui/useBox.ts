import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { View } from 'react-native';

export interface Box {
  width: number;
  height: number;
}

/**
 * The size that layout gives a view, known before the first paint. Pass the
 * props to it. A change in `layoutKey` measures again before the next paint.
 */
export function useBox(
  layoutKey?: unknown,
): [Box, { ref: RefObject<View | null>; onLayout(): void }] {
  const ref = useRef<View>(null);
  const [box, setBox] = useState<Box>({ width: 0, height: 0 });

  const measure = useCallback(() => {
    const { offsetWidth: width, offsetHeight: height } = (ref.current ??
      {}) as Partial<HTMLElement>;
    if (!width || !height) return;
    setBox((known) =>
      known.width === width && known.height === height
        ? known
        : { width, height },
    );
  }, []);
  useLayoutEffect(measure, [measure, layoutKey]);

  return [box, { ref, onLayout: measure }];
}
