import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DueChooser } from '../../components/due/DueChooser';
import { TitleField } from '../../components/entry/TitleField';
import { Sheet } from '../../components/Sheet';
import type { DueChoice } from '../../domain/due/dueTimes';
import type { Task } from '../../domain/model/records';
import { findTask } from '../../domain/model/workspace';
import { canSave } from '../../domain/tasks/editing';
import { checkTitle } from '../../domain/titles/titles';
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
  const { edit, finish, remove } = useActions();
  const [title, setTitle] = useState(task.title);
  const [newDue, setNewDue] = useState<DueChoice | null>();
  const isInBacklog = task.status === 'backlog';
  const storedDue = task.dueAt === null ? null : { at: task.dueAt };
  const { isValid } = checkTitle(title);

  async function save(typed: string): Promise<void> {
    if (!canSave(typed, newDue, Date.now())) return;
    if (await edit(task.id, { title: typed, due: newDue })) close();
  }

  async function markDone(): Promise<void> {
    const isRenamed = isValid && title !== task.title;
    if (!isRenamed || (await edit(task.id, { title }))) await finish(task.id);
  }

  return (
    <Sheet
      name="Edit task"
      hasUnsaved={title !== task.title || newDue !== undefined}
      onClose={close}
    >
      <TitleField
        label="Title"
        value={title}
        onChange={setTitle}
        onSubmit={save}
        focusOn
      />
      {isInBacklog && (
        <DueChooser
          due={newDue === undefined ? storedDue : newDue}
          isStored={newDue === undefined}
          onChange={setNewDue}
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
        {!isInBacklog && (
          <Button
            label="Mark done"
            icon="done"
            iconTone="running"
            style={layout.share}
            onPress={markDone}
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
