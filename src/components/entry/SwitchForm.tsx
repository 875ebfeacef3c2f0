import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EMPTY_DUE_DRAFT } from '../../domain/due/draft';
import type { Task } from '../../domain/model/records';
import { canSave } from '../../domain/tasks/editing';
import { standingNote } from '../../domain/tasks/notes';
import { backlogPicks } from '../../domain/titles/suggestions';
import { checkNote } from '../../domain/titles/titles';
import { useClock } from '../../hooks/useClock';
import { useDraft, useRuntime, useStoreState } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useIsShort } from '../../ui/windowSize';
import { DueChooser } from '../due/DueChooser';
import { meaningOf, useDueDraft } from '../due/useDueDraft';
import { ENTRY_WORDS, NOTE_LABEL } from './entryWords';
import { SuggestionList } from './SuggestionList';
import { TitleField } from './TitleField';
import { useTaskEntry } from './useTaskEntry';
import { WillWait } from './WillWait';

interface Props {
  /** The task to park. With none, the form only starts or saves. */
  leaving: Task | null;
  onDone(): void;
}

/** What came up: start it, or save it for later. The Switch sheet and the menu bar share it. */
export function SwitchForm({ leaving, onDone }: Props): ReactNode {
  const { actions, drafts } = useRuntime();
  const workspace = useStoreState((state) => state.workspace);
  const { backlog } = workspace;
  const whenEmpty = useMemo(() => backlogPicks(backlog), [backlog]);
  const words = ENTRY_WORDS[leaving ? 'switch' : 'start'];

  const [noteDraft, setNoteDraft] = useDraft('note');
  const about = `${leaving?.id} ${leaving?.notedAtMs}`;
  const standing = useClock((now) => standingNote(workspace, now));
  const note = noteDraft?.about === about ? noteDraft.text : (standing ?? '');
  const noteCheck = checkNote(note);

  const [draft] = useDraft('interruption');
  const later = useDueDraft(draft, (next) =>
    drafts.setState((all) => ({ interruption: next(all.interruption) })),
  );
  const { field, list, text, isValid, start, save } = useTaskEntry({
    value: draft.text,
    readLatest: () => drafts.getState().interruption.text,
    onChange: later.setText,
    whenEmpty,
    keepsOffering: true,
    note,
    onDone(hasStarted) {
      drafts.setState({
        interruption: EMPTY_DUE_DRAFT,
        ...(hasStarted && { note: null }),
      });
      onDone();
    },
  });

  function saveForLater(): void {
    const { title, due = null } = meaningOf(drafts.getState().interruption);
    if (canSave(title, due, Date.now()))
      save(() => actions.saveForLater(title, due));
  }

  // Above a keyboard, the note would hide the main button and the first match. They do not move back when it goes.
  const [isShort, setShort] = useState(false);
  if (useIsShort() && !isShort) setShort(true);
  const areMatchesFirst = isShort && list.typed !== '';
  const suggestions = (
    <SuggestionList {...list} emptyLabel="Pick from backlog" />
  );
  const confirm = (
    <Button
      label={words.confirm}
      kind="primary"
      size="large"
      disabled={!isValid || !noteCheck.isValid}
      onPress={start}
    />
  );

  return (
    <>
      <TitleField {...field} label={words.field} focusOn selectsOnFocus />
      {isShort && confirm}
      {areMatchesFirst && suggestions}
      {leaving && <WillWait title={leaving.title} typed={text} />}
      {leaving && (
        <TitleField
          label={NOTE_LABEL}
          value={note}
          check={noteCheck}
          onChange={(typed) => setNoteDraft({ about, text: typed })}
          onSubmit={() => field.onSubmit(field.value)}
        />
      )}
      {!isShort && confirm}
      <Button
        label="Save for later instead"
        kind="ghost"
        disabled={!later.check.isValid}
        onPress={saveForLater}
      />
      {(later.due || later.offer || later.remark) && (
        <View>
          <Text variant="small" tone="textSecondary">
            If you save it for later:
          </Text>
          <DueChooser entry={later} />
        </View>
      )}
      {!areMatchesFirst && suggestions}
      {!text && backlog.length > whenEmpty.length && (
        <Text variant="small" tone="textSecondary">
          Type to find the others.
        </Text>
      )}
    </>
  );
}
