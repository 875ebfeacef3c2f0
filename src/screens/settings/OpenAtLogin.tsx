import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../../services/types';
import { Problem } from '../../ui/Problem';
import { SwitchRow } from './ToggleRow';

interface Props {
  setting: NonNullable<Services['openAtLogin']>;
}

const ADVICE = 'Try again, or use your system’s list of startup apps.';

export function OpenAtLogin({ setting }: Props): ReactNode {
  const [isOn, setOn] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const read = useCallback(() => {
    setProblem(null);
    setting
      .isOn()
      .then(setOn, () => setProblem(`This couldn’t be read. ${ADVICE}`));
  }, [setting]);

  // It can also be changed outside the app.
  useFocusEffect(
    useCallback(() => {
      read();
      const returning = AppState.addEventListener('change', read);
      return () => returning.remove();
    }, [read]),
  );

  return (
    <>
      <SwitchRow
        label="Open at login"
        detail="In the menu bar, with no window"
        isOn={isOn}
        onChange={(next) =>
          setting
            .set(next)
            .then(read, () => setProblem(`This couldn’t be changed. ${ADVICE}`))
        }
      />
      {problem && <Problem>{problem}</Problem>}
    </>
  );
}
