import {
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Questions } from '../../components/questions/Questions';
import { Screen } from '../../components/Screen';
import { idOf } from '../../domain/model/records';
import { nudgedTask, withoutNudgeFor } from '../../domain/questions/questions';
import { useQuestions } from '../../hooks/useQuestions';
import { useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { useBox } from '../../ui/useBox';
import { VirtualList } from '../../ui/VirtualList';
import type { ListHandle } from '../../ui/VirtualList.types';
import { ParkedRow } from './ParkedRow';
import { Stage } from './Stage';
import { TrayLabel } from './TrayLabel';
import { useHasColumns } from './useHasColumns';

export function FocusScreen(): ReactNode {
  const current = useStoreState(({ workspace }) => workspace.current);
  const parked = useStoreState(({ workspace }) => workspace.parked);
  const offeredId = useStoreState((state) => state.offeredId);
  const questions = useQuestions();
  const hasColumns = useHasColumns();

  const isAsked = questions.some(
    ({ kind, task }) => kind === 'due' && task.id === offeredId,
  );
  const offered =
    current || isAsked ? undefined : parked.find(({ id }) => id === offeredId);
  const nudged = nudgedTask(questions);
  // A task that is asked about is not also listed.
  const tray = useMemo(
    () => parked.filter((task) => task !== offered && task !== nudged),
    [parked, offered, nudged],
  );
  const asking = <Questions except={offered} />;
  const [view, viewProps] = useBox(questions.length);

  // What takes the top of the screen would otherwise be left scrolled out of sight.
  const list = useRef<ListHandle>(null);
  useEffect(() => list.current?.showTop(), [current?.id, offered?.id]);

  const stage = <Stage offered={offered} viewHeight={view.height} />;
  const rows = (header?: ReactElement) => (
    <VirtualList
      ref={list}
      items={tray}
      keyOf={idOf}
      contentStyle={layout.column}
      header={
        <>
          {header}
          <TrayLabel
            count={tray.length}
            isEmptyShown={current !== null && parked.length === 0}
          />
        </>
      }
      renderRow={(task) => (
        <ParkedRow task={task} hasShortcut={!nudged && task === parked[0]} />
      )}
    />
  );

  if (!hasColumns) {
    return (
      <Screen name="Focus" questions={asking}>
        <View {...viewProps} style={layout.fill}>
          {rows(stage)}
        </View>
      </Screen>
    );
  }
  return (
    <Screen name="Focus" questions={null} hasColumns>
      <View {...viewProps} style={[layout.fill, layout.columns]}>
        <ScrollView
          style={layout.fill}
          contentContainerStyle={[layout.column, layout.scrollEnd]}
          keyboardShouldPersistTaps="handled"
        >
          {stage}
        </ScrollView>
        {(current ||
          tray.length > 0 ||
          withoutNudgeFor(offered, questions).length > 0) && (
          <View style={layout.fill}>
            <View aria-live="polite" style={[layout.column, styles.asking]}>
              {asking}
            </View>
            {rows()}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ asking: { maxHeight: '62%' } });
