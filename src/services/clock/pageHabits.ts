import type { Habits } from './jumps';

/** A browser may freeze a hidden tab, so there silence means sleep only where nothing else shows it. */
export function browserHabits(): Habits {
  const { userAgent, maxTouchPoints } = navigator;
  // An iPad calls itself a Mac.
  const isComputer =
    !/Android|iPhone|Mobile/.test(userAgent) &&
    !(userAgent.includes('Mac') && maxTouchPoints > 1);
  // Windows alone keeps its steady clock running through sleep. Chromium does not freeze a tab that holds a lock, as ours does.
  const isWindows = userAgent.includes('Windows');
  return {
    isComputer,
    hearsSleepAsSilence: () =>
      isComputer && (isWindows || document.visibilityState === 'visible'),
  };
}

/** The shell's heartbeat stops only when the computer does. */
export const DESKTOP_HABITS: Habits = {
  isComputer: true,
  hearsSleepAsSilence: () => true,
};
