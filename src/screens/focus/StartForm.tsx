import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ENTRY_WORDS } from '../../components/entry/entryWords';
import { SuggestionList } from '../../components/entry/SuggestionList';
import { TitleField } from '../../components/entry/TitleField';
import { useTaskEntry } from '../../components/entry/useTaskEntry';
import { nextThings } from '../../domain/titles/suggestions';
import { useMinute } from '../../hooks/useClock';
import {
  useActions,
  useDraft,
  useRuntime,
  useStoreState,
} from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { fieldRoom } from '../../theme/stage';
import { Button } from '../../ui/Button';
import { useIsCramped } from '../../ui/windowSize';
import { NextReminder } from './NextReminder';

/** `isSecondary`: a parked task is on offer above it, and has the focus. */
export function StartForm({
  isSecondary,
}: {
  isSecondary: boolean;
}): ReactNode {
  const workspace = useStoreState((state) => state.workspace);
  const history = useStoreState((state) => state.history);
  const { dropOffer } = useActions();
  const now = useMinute();
  const whenEmpty = useMemo(
    () => nextThings(workspace, history.titles, now),
    [workspace, history, now],
  );
  const { drafts } = useRuntime();
  const [value, setValue] = useDraft('task');
  const { field, list, isValid, start } = useTaskEntry({
    value,
    readLatest: () => drafts.getState().task,
    onChange: setValue,
    onDone: () => setValue(''),
    whenEmpty,
  });

  // On a phone, the offer would keep the suggestions behind the keyboard.
  function onChange(typed: string): void {
    field.onChange(typed);
    if (isSecondary) dropOffer();
  }

  const isCramped = useIsCramped();
  const room = fieldRoom(useWindowDimensions().height);

  return (
    <View style={[layout.stack, !isSecondary && room]}>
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
      {!field.value && <NextReminder />}
      <SuggestionList {...list} emptyLabel="Or pick one" />
    </View>
  );
}
