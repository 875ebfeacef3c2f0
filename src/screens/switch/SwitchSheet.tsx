import { useMemo, useState, type ReactNode } from 'react';

import { ENTRY_WORDS, NOTE_LABEL } from '../../components/entry/entryWords';
import { SuggestionList } from '../../components/entry/SuggestionList';
import { TitleField } from '../../components/entry/TitleField';
import { useTaskEntry } from '../../components/entry/useTaskEntry';
import { WillWait } from '../../components/entry/WillWait';
import { Sheet } from '../../components/Sheet';
import type { Task } from '../../domain/model/records';
import { standingNote } from '../../domain/tasks/notes';
import { backlogPicks } from '../../domain/titles/suggestions';
import { checkNote } from '../../domain/titles/titles';
import { useDraft, useStoreState } from '../../hooks/useRuntime';
import { useSheetTask } from '../../hooks/useSheetTask';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useIsShort } from '../../ui/windowSize';

function SwitchForm({
  leaving,
  close,
}: {
  leaving: Task;
  close: () => void;
}): ReactNode {
  const backlog = useStoreState((state) => state.workspace.backlog);
  const whenEmpty = useMemo(() => backlogPicks(backlog), [backlog]);
  const [noteDraft, setNoteDraft] = useDraft('note');
  const workspace = useStoreState((state) => state.workspace);
  const [standing] = useState(() => standingNote(workspace, Date.now()));
  const about = `${leaving.id} ${leaving.accumulatedMs}`;
  const note = noteDraft?.about === about ? noteDraft.text : (standing ?? '');
  const { field, list, text, isValid, start, saveForLater } = useTaskEntry({
    whenEmpty,
    keepsOffering: true,
    note,
    onDone() {
      setNoteDraft(null);
      close();
    },
  });
  const noteCheck = checkNote(note);
  const hasMore = backlog.length > whenEmpty.length;

  // Above a keyboard, the note would hide the main button and the first match. They do not move back when it goes.
  const [isShort, setShort] = useState(false);
  if (useIsShort() && !isShort) setShort(true);
  const areMatchesFirst = isShort && list.typed !== '';
  const suggestions = (
    <SuggestionList {...list} emptyLabel="Pick from backlog" />
  );
  const confirm = (
    <Button
      label={ENTRY_WORDS.switch.confirm}
      kind="primary"
      size="large"
      disabled={!isValid || !noteCheck.isValid}
      onPress={start}
    />
  );

  function cancel(): void {
    field.onChange('');
    setNoteDraft(null);
    close();
  }

  return (
    <Sheet name={ENTRY_WORDS.switch.name} onClose={close} onCancel={cancel}>
      <TitleField
        {...field}
        label={ENTRY_WORDS.switch.field}
        focusOn
        selectsOnFocus
      />
      {isShort && confirm}
      {areMatchesFirst && suggestions}
      <WillWait title={leaving.title} typed={text} />
      <TitleField
        label={NOTE_LABEL}
        value={note}
        check={noteCheck}
        onChange={(typed) => setNoteDraft({ about, text: typed })}
        onSubmit={() => field.onSubmit(field.value)}
      />
      {!isShort && confirm}
      <Button
        label="Save for later instead"
        kind="ghost"
        disabled={!isValid}
        onPress={saveForLater}
      />
      {!areMatchesFirst && suggestions}
      {!text && hasMore && (
        <Text variant="small" tone="textSecondary">
          Type to find the others.
        </Text>
      )}
    </Sheet>
  );
}

export function SwitchSheet(): ReactNode {
  const [leaving, close] = useSheetTask(({ current }) => current);
  return (
    leaving && <SwitchForm key={leaving.id} leaving={leaving} close={close} />
  );
}
