import { useRef } from 'react';

import type { Workspace } from '../domain/model/workspace';
import { useStoreState } from './useRuntime';

interface Saving {
  /** Holds still during a save, so that a form about to go is not drawn again for its own write. */
  workspace: Workspace;
  /** Does nothing while another save is under way. */
  save(action: () => Promise<boolean>, onSaved: () => void): Promise<void>;
}

export function useSaving(): Saving {
  const held = useRef<Workspace>(null);
  const workspace = useStoreState((state) => held.current ?? state.workspace);
  return {
    workspace,
    async save(action, onSaved) {
      if (held.current) return;
      held.current = workspace;
      const isSaved = await action();
      held.current = null;
      if (isSaved) onSaved();
    },
  };
}
