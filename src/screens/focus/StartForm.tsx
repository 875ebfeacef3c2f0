import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ENTRY_WORDS } from '../../components/entryWords';
import { SuggestionList } from '../../components/SuggestionList';
import { TitleField } from '../../components/TitleField';
import { nextThings } from '../../domain/suggestions';
import { useMinute } from '../../hooks/useClock';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useTaskEntry } from '../../hooks/useTaskEntry';
import { useActions, useAppState } from '../../store/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';

/** Height that the field, Start and a phone's keyboard need before any is spent on calm. */
const NEEDED_HEIGHT = 568;

interface Props {
  /** A parked task is on offer above it, and has the focus. */
  isSecondary: boolean;
  /** It takes typing while the database opens, but shows only once there is some. */
  isUnseen: boolean;
}

export function StartForm({ isSecondary, isUnseen }: Props): ReactNode {
  const workspace = useAppState((state) => state.workspace);
  const history = useAppState((state) => state.history);
  const { declineOffer } = useActions();
  const now = useMinute();
  const whenEmpty = useMemo(
    () => nextThings(workspace, history.titles, now),
    [workspace, history, now],
  );
  const { field, list, isValid, start } = useTaskEntry({ whenEmpty });

  // On a phone, the offer would keep the suggestions behind the keyboard.
  function onChange(value: string): void {
    field.onChange(value);
    if (isSecondary) declineOffer();
  }

  const isCramped = useIsCramped();
  const spare = Math.max(0, useWindowDimensions().height - NEEDED_HEIGHT);
  const room = {
    marginTop: space.sm + spare * 0.4,
    minHeight: NEEDED_HEIGHT / 3 + spare * 0.5,
  };

  return (
    <View
      style={[
        layout.stack,
        !isSecondary && room,
        isUnseen && !field.value && styles.unseen,
      ]}
    >
      <TitleField
        {...field}
        onChange={onChange}
        label={ENTRY_WORDS.start.field}
        isLarge={!isSecondary && !isCramped}
        focusOn={!isSecondary}
      />
      <Button
        label={ENTRY_WORDS.start.confirm}
        icon="play"
        kind={isSecondary ? 'secondary' : 'primary'}
        size="large"
        disabled={!isValid}
        onPress={start}
      />
      <SuggestionList {...list} emptyLabel="Or pick one" />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
