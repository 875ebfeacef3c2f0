import type { ReactNode } from 'react';

import { CalmPage } from '../../components/CalmPage';
import { LogDetails } from '../../components/LogDetails';
import type { Phase } from '../../store/state';
import { Button } from '../../ui/Button';

/** Shown in place of the app when its data cannot be used here. */
export function UnavailableScreen({ phase }: { phase: Phase }): ReactNode {
  if (phase.name === 'elsewhere') {
    return (
      <CalmPage
        title="The app is open in another tab"
        explanation="It works in one tab at a time. Your timer and tasks come with you."
      >
        <Button
          label="Move it here"
          kind="primary"
          size="large"
          onPress={phase.moveHere}
        />
      </CalmPage>
    );
  }
  if (phase.name === 'newer') {
    return (
      <CalmPage
        title="Your data is from a newer version"
        explanation="It has been left untouched. Update the app to carry on."
      />
    );
  }
  return (
    <CalmPage
      title="Couldn’t open your data"
      explanation="It has been left untouched. Storage may be full or blocked, or the file may be damaged. Free some space or allow storage, then open the app again."
    >
      <LogDetails />
    </CalmPage>
  );
}
