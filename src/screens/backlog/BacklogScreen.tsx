import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { BacklogList } from './BacklogList';
import { CaptureForm } from './CaptureForm';

export function BacklogScreen(): ReactNode {
  return (
    <Screen name="Backlog">
      <CaptureForm />
      <BacklogList />
    </Screen>
  );
}
