import { useState } from 'react';

import { useActions } from '../../hooks/useRuntime';
import type { CheckedCopy } from '../../store/actions/data';

export interface ChosenCopy {
  copy: CheckedCopy | null;
  /** Why the last file was turned down. */
  problem: string | null;
  choose(): void;
  forget(): void;
}

export function useChosenCopy(): ChosenCopy {
  const { chooseCopy } = useActions();
  const [{ copy = null, problem = null }, setChosen] = useState<{
    copy?: CheckedCopy | null;
    problem?: string;
  }>({});
  return {
    copy,
    problem,
    forget: () => setChosen({}),
    choose() {
      setChosen({});
      chooseCopy().then(
        (checked) => setChosen({ copy: checked }),
        ({ message }: Error) =>
          setChosen({ problem: `${message} Nothing was changed.` }),
      );
    },
  };
}

export function mendedWords({ mended }: CheckedCopy): string {
  return mended > 0
    ? ` ${mended.toLocaleString()} of its timed stretches overlapped or ran past now, and will be shortened so that no time counts twice.`
    : '';
}
