import { createLiveActivity } from 'expo-widgets';

import { formatClock } from '../../domain/time/durations';
import {
  FOCUS_LINK,
  type LiveActivityState,
} from '../../domain/timer/liveActivity';
import { color } from '../../theme/color';
import type { LiveActivity } from '../types';
import { taskActivityLayout } from './islandLayout';

const { text, textSecondary, running, accentText, ground } = color;

export function createDynamicIsland(): LiveActivity | null {
  const factory = createLiveActivity('CurrentTask', taskActivityLayout);

  // The system is asked each time: activities outlive the app, expire, and can be swiped away.
  async function show(state: LiveActivityState): Promise<void> {
    const props = {
      ...state,
      pausedClock: formatClock(state.accumulatedMs),
      colors: { text, textSecondary, running, accentText, ground },
    };
    const [existing, ...extras] = factory.getInstances();
    await Promise.all(extras.map((activity) => activity.end('immediate')));
    if (existing) await existing.update(props);
    else factory.start(props, FOCUS_LINK);
  }

  return {
    start: show,
    update: show,
    async end() {
      await Promise.all(
        factory.getInstances().map((activity) => activity.end('immediate')),
      );
    },
  };
}
