import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { motion } from '../theme/metrics';
import type { AppearProps } from './Appear';
import { prefersStillness } from './prefersStillness';

/** Leaves an empty shape to fade out, so that the real thing can go at once. */
function fadeOut(element: HTMLElement, away: Keyframe): void {
  const { top, left, width, height } = element.getBoundingClientRect();
  const shape = Object.assign(document.createElement('div'), {
    className: element.className,
    inert: true,
  });
  shape.style.cssText = `position:fixed;margin:0;max-height:none;top:${top}px;left:${left}px;width:${width}px;height:${height}px`;
  document.body.append(shape);
  shape.animate([away], {
    duration: motion.exitMs,
    easing: 'ease-out',
  }).onfinish = () => shape.remove();
}

/** The browser animates by itself, which keeps Reanimated out of its download. */
export function Appear({ rises, ...props }: AppearProps): ReactNode {
  const ref = useRef<View>(null);

  useLayoutEffect(() => {
    if (prefersStillness()) return;
    const element = ref.current as unknown as HTMLElement;
    const away = {
      opacity: 0,
      transform: `translateY(${rises ? motion.riseDistance : 0}px)`,
    };
    element.animate([{ ...away, offset: 0 }], {
      duration: motion.enterMs,
      easing: 'cubic-bezier(0.2, 0.8, 0.2, 1)',
    });
    return () => fadeOut(element, away);
  }, [rises]);

  return <View {...props} ref={ref} />;
}
