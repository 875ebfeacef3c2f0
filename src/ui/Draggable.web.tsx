import { useRef, type PointerEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { motion } from '../theme/metrics';
import {
  DRAG_STARTS_AT,
  releaseDrag,
  type DraggableProps,
} from './Draggable.types';
import { prefersStillness } from './prefersStillness';

/** A page moves the element itself, which keeps Reanimated and Gesture Handler out of its download. */
export function Draggable(props: DraggableProps): ReactNode {
  const { axis, onDragging, grip, style, children } = props;
  const moving = useRef<View>(null);
  const drag = useRef<{ from: number; distance: number | null }>(null);
  const place = ({ clientX, clientY }: PointerEvent) =>
    axis === 'x' ? clientX : clientY;

  function show(distance: number, transition: string): void {
    Object.assign((moving.current as unknown as HTMLElement).style, {
      translate:
        axis === 'x' ? `${distance}px` : `0 ${Math.max(0, distance)}px`,
      transition,
    });
  }

  function follow(event: PointerEvent): void {
    if (!drag.current || event.buttons === 0) return;
    const distance = place(event) - drag.current.from;
    if (drag.current.distance === null) {
      if (Math.abs(distance) < (grip ? 1 : DRAG_STARTS_AT)) return;
      // The click that ends the drag then misses the control under the finger.
      event.currentTarget.setPointerCapture(event.pointerId);
      onDragging?.(true);
    }
    drag.current.distance = distance;
    show(distance, 'none');
  }

  function letGo({ type }: PointerEvent): void {
    const distance = drag.current?.distance ?? null;
    drag.current = null;
    if (distance === null) return;
    show(
      0,
      prefersStillness()
        ? 'none'
        : `translate ${motion.enterMs}ms ${motion.spring}`,
    );
    onDragging?.(false);
    if (type === 'pointerup') releaseDrag(props, distance);
  }

  return (
    <View ref={moving} style={style}>
      <div
        style={{
          touchAction: axis === 'x' ? 'pan-y' : 'none',
          userSelect: 'none',
        }}
        onPointerDown={(event) =>
          (drag.current = { from: place(event), distance: null })
        }
        onPointerMove={follow}
        onPointerUp={letGo}
        onPointerCancel={letGo}
      >
        {grip ?? children}
      </div>
      {grip && children}
    </View>
  );
}
