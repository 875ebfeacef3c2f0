import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DueChooser } from '../../components/due/DueChooser';
import {
  meaningOf,
  retyped,
  useDueDraft,
} from '../../components/due/useDueDraft';
import { NOTE_LABEL } from '../../components/entry/entryWords';
import { TitleField } from '../../components/entry/TitleField';
import { Sheet } from '../../components/Sheet';
import type { DueDraft } from '../../domain/due/draft';
import { isCurrent, type Task } from '../../domain/model/records';
import { findTask } from '../../domain/model/workspace';
import { shownDueAt } from '../../domain/tasks/due';
import { canSave } from '../../domain/tasks/editing';
import { placeWords } from '../../domain/tasks/saving';
import { findNearTwin } from '../../domain/titles/namesakes';
import { checkNote, checkTitle } from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { useActions, useStoreState } from '../../hooks/useRuntime';
import { useSheetTask } from '../../hooks/useSheetTask';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';

function TaskEditForm({
  task,
  close,
}: {
  task: Task;
  close: () => void;
}): ReactNode {
  const { edit, finish, remove, moveToBacklog } = useActions();
  const workspace = useStoreState((state) => state.workspace);
  const now = useMinute();
  const [note, setNote] = useState<string>();
  const noteCheck = checkNote(note ?? task.note ?? '');
  // Time words that the title already has are part of its name.
  const [draft, setDraft] = useState<DueDraft>(() => {
    const stored = { text: task.title, readAt: Date.now(), chosen: null };
    return { ...stored, chosen: { phrase: meaningOf(stored).phrase } };
  });
  const entry = useDueDraft(draft, setDraft);
  const takesReminder = !isCurrent(task);
  const check = takesReminder ? entry.check : checkTitle(draft.text);
  const isValid = check.isValid && noteCheck.isValid;
  const hasUnsaved =
    draft.text !== task.title || note !== undefined || entry.due !== undefined;
  const nearTwin = findNearTwin(workspace, check.text);

  async function store(typed = draft.text): Promise<boolean> {
    const { title, due } = takesReminder
      ? meaningOf(retyped(draft, typed))
      : { title: typed, due: undefined };
    return (
      canSave(title, due, now) &&
      noteCheck.isValid &&
      edit(task.id, { title, note, due })
    );
  }
  const save = async (typed?: string) => (await store(typed)) && close();
  const andThen = (act: (taskId: string) => Promise<boolean>) => async () =>
    (!hasUnsaved || (await store())) && (await act(task.id)) && close();

  return (
    <Sheet name="Edit task" hasUnsaved={hasUnsaved} onClose={close}>
      <TitleField
        label="Title"
        value={draft.text}
        check={check}
        hint={
          nearTwin && nearTwin !== task
            ? `“${nearTwin.title}” is already ${placeWords(nearTwin)}.`
            : null
        }
        onChange={entry.setText}
        onSubmit={save}
        focusOn
      />
      {takesReminder && (
        <DueChooser
          entry={entry}
          storedAt={shownDueAt(task)}
          onSubmit={() => save()}
        />
      )}
      {(task.firstStartedAt !== null || task.note) && (
        <TitleField
          label={NOTE_LABEL}
          value={note ?? task.note ?? ''}
          check={noteCheck}
          onChange={setNote}
          onSubmit={() => save()}
        />
      )}
      <Button
        label="Save"
        kind="primary"
        size="large"
        disabled={!isValid}
        onPress={() => save()}
      />
      <View style={layout.wrappingRow}>
        <Button
          label="Done"
          aria-label={`Done ${task.title}`}
          icon="done"
          iconTone="running"
          style={layout.share}
          onPress={andThen(finish)}
        />
        {task.status === 'parked' && (
          <Button
            label="Move to backlog"
            icon="backlog"
            style={layout.share}
            onPress={andThen(moveToBacklog)}
          />
        )}
        <Button
          label="Delete"
          icon="delete"
          style={layout.share}
          onPress={() => remove(task.id)}
        />
      </View>
    </Sheet>
  );
}

export function TaskEditSheet({
  route,
}: StaticScreenProps<{ taskId: string }>): ReactNode {
  // A typed address may have no params.
  const [task, close] = useSheetTask((workspace) =>
    findTask(workspace, route.params?.taskId),
  );
  return task && <TaskEditForm key={task.id} task={task} close={close} />;
}
