import { useState, type ReactNode } from 'react';

import { CalmPage } from '../../components/CalmPage';
import { LogDetails } from '../../components/LogDetails';
import { Toast } from '../../components/toasts/Toast';
import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import type { Phase } from '../../store/state';
import { Button } from '../../ui/Button';
import { UNAVAILABLE_WORDS } from './unavailableWords';
import { WaysOut } from './WaysOut';

/** Shown in place of the app when its data cannot be used here. */
export function UnavailableScreen({ phase }: { phase: Phase }): ReactNode {
  const { actions, services } = useRuntime();
  const message = useStoreState((state) => state.message);
  const [showsWaysOut, setShowsWaysOut] = useState(false);
  const [title, explanation] =
    UNAVAILABLE_WORDS[phase.name as keyof typeof UNAVAILABLE_WORDS];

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
