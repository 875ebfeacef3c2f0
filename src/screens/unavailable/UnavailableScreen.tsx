import { useState, type ReactNode } from 'react';

import { CalmPage } from '../../components/CalmPage';
import { LogDetails } from '../../components/LogDetails';
import { Toast } from '../../components/toasts/Toast';
import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import type { Phase } from '../../store/state';
import { Button } from '../../ui/Button';
import { WaysOut } from './WaysOut';

const WORDS = {
  elsewhere: [
    'The app is open in another tab',
    'It works in one tab at a time. Your timer and tasks come with you.',
  ],
  damaged: [
    'Your data is damaged or missing',
    'Whichever way you go on, the file as it is now is kept.',
  ],
  newer: [
    'Your data is from a newer version',
    'It has been left untouched. Update the app to carry on.',
  ],
  unreadable: [
    'Couldn’t open your data',
    'It has been left untouched. Storage may be full or busy. Free some space, then try again.',
  ],
  unsupported: [
    'This browser can’t keep your data',
    'The app needs a browser’s private file storage, which is missing or blocked here. Use an ordinary window at an HTTPS address, allow site data, or try another browser.',
  ],
  unloaded: [
    'Part of the app didn’t load',
    'Your data is untouched. Check your connection, then try again.',
  ],
} as const;

/** Shown in place of the app when its data cannot be used here. */
export function UnavailableScreen({ phase }: { phase: Phase }): ReactNode {
  const { actions, services } = useRuntime();
  const message = useStoreState((state) => state.message);
  const [showsWaysOut, setShowsWaysOut] = useState(false);
  const [title, explanation] = WORDS[phase.name as keyof typeof WORDS];

  function wayOn(): ReactNode {
    if (phase.name === 'elsewhere')
      return (
        <Button
          label="Move it here"
          kind="primary"
          size="large"
          onPress={phase.moveHere}
        />
      );
    if (phase.name === 'damaged' || showsWaysOut) return <WaysOut />;
    return (
      <>
        <Button
          label="Try again"
          kind="primary"
          size="large"
          onPress={services.restart ?? actions.tryAgain}
        />
        {/* Damage can pass for either of these. */}
        {(phase.name === 'newer' || phase.name === 'unreadable') && (
          <Button
            label="Other ways on"
            kind="ghost"
            onPress={() => setShowsWaysOut(true)}
          />
        )}
      </>
    );
  }

  return (
    <CalmPage title={title} explanation={explanation}>
      {wayOn()}
      {phase.name !== 'elsewhere' && message && <Toast {...message} />}
      {phase.name !== 'elsewhere' && <LogDetails />}
    </CalmPage>
  );
}
