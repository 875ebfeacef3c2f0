import { AppState, Linking } from 'react-native';

import { FOCUS_LINK } from '../domain/timer/liveActivity';
import { onOngoingTap } from './liveActivity/ongoingNotification';

export function onPhoneLink(listener: (link: string) => unknown): () => void {
  let launchLink: string | null = null;

  // Android can make a new activity for a link while JavaScript lives on, and sends no event for it.
  async function readLaunchLink(): Promise<void> {
    const link = await Linking.getInitialURL();
    if (link === launchLink) return;
    launchLink = link;
    if (link) listener(link);
  }

  void readLaunchLink();
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => listener(url)),
    AppState.addEventListener(
      'change',
      (state) => state === 'active' && void readLaunchLink(),
    ),
    { remove: onOngoingTap(() => listener(FOCUS_LINK)) },
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
