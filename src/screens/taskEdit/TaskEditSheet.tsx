import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DueChooser } from '../../components/due/DueChooser';
import { NOTE_LABEL } from '../../components/entry/entryWords';
import { TitleField } from '../../components/entry/TitleField';
import { Sheet } from '../../components/Sheet';
import type { DueChoice } from '../../domain/due/dueTimes';
import { isCurrent, type Task } from '../../domain/model/records';
import { findTask } from '../../domain/model/workspace';
import { canSave } from '../../domain/tasks/editing';
import { shownDueAt } from '../../domain/tasks/waiting';
import { checkNote, checkTitle } from '../../domain/titles/titles';
import { useActions } from '../../hooks/useRuntime';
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
  const [title, setTitle] = useState(task.title);
  const [note, setNote] = useState<string>();
  const [due, setDue] = useState<DueChoice | null>();
  const dueAt = shownDueAt(task);
  const storedDue = dueAt === null ? null : { at: dueAt };
  const noteCheck = checkNote(note ?? task.note ?? '');
  const isValid = checkTitle(title).isValid && noteCheck.isValid;
  const hasUnsaved =
    title !== task.title || note !== undefined || due !== undefined;

  async function store(typed = title): Promise<boolean> {
    return (
      canSave(typed, due, Date.now()) &&
      noteCheck.isValid &&
      edit(task.id, { title: typed, note, due })
    );
  }
  const save = async (typed?: string) => (await store(typed)) && close();
  const andThen = (act: (taskId: string) => Promise<boolean>) => async () =>
    (!hasUnsaved || (await store())) && (await act(task.id)) && close();

  return (
    <Sheet name="Edit task" hasUnsaved={hasUnsaved} onClose={close}>
      <TitleField
        label="Title"
        value={title}
        onChange={setTitle}
        onSubmit={save}
        focusOn
      />
      {!isCurrent(task) && (
        <DueChooser
          due={due === undefined ? storedDue : due}
          isStored={due === undefined}
          onChange={setDue}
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
        onPress={() => save(title)}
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
