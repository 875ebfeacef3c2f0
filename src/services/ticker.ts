import { AppState, type NativeEventSubscription } from 'react-native';

import { SECOND } from '../domain/durations';
import type { Instant } from '../domain/records';

type Listener = () => void;

const listeners = new Set<Listener>();
const hiddenListeners = new Set<Listener>();
let origin: Instant = 0;
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

export function isOnScreen(): boolean {
  return AppState.currentState !== 'background';
}

function scheduleTick(): void {
  clearTimeout(timer);
  const audience = isOnScreen() ? listeners : hiddenListeners;
  if (audience.size === 0) return;
  const intoSecond = (((Date.now() - origin) % SECOND) + SECOND) % SECOND;
  timer = setTimeout(() => tick(audience), SECOND - intoSecond);
}

function tick(audience: Set<Listener>): void {
  scheduleTick();
  audience.forEach((listener) => listener());
}

/** The one clock that everything shares. It ticks as the app comes and goes, but not while it is out of sight. */
export function onTick(listener: Listener): () => void {
  listeners.add(listener);
  if (listeners.size === 1) {
    foreground = AppState.addEventListener('change', () => tick(listeners));
    scheduleTick();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    foreground?.remove();
    clearTimeout(timer);
  };
}

/** For what still shows while the app is out of sight. */
export function onTickEvenHidden(listener: Listener): () => void {
  hiddenListeners.add(listener);
  const stop = onTick(listener);
  if (!isOnScreen()) scheduleTick();
  return () => {
    hiddenListeners.delete(listener);
    stop();
  };
}

/** Ticks land on the running timer's own seconds, so that it never skips one. */
export function alignTicks(timerOrigin: Instant): void {
  // Setting the timer again could push back a tick that is just due.
  if (origin === timerOrigin) return;
  origin = timerOrigin;
  scheduleTick();
}
