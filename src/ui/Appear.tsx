import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  FadeOutDown,
} from 'react-native-reanimated';

import { motion } from '../theme/metrics';

export interface AppearProps extends ViewProps {
  /** Comes up from below as it fades in. */
  rises?: boolean;
}

/** Fades in on mount and out on unmount. Reanimated skips both under reduced motion. */
export function Appear({ rises, ...props }: AppearProps): ReactNode {
  return (
    <Animated.View
      {...props}
      entering={(rises ? FadeInDown : FadeIn).duration(motion.enterMs)}
      exiting={(rises ? FadeOutDown : FadeOut).duration(motion.exitMs)}
    />
  );
}
