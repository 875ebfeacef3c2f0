import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useReminderTrouble } from '../../components/due/ReminderTrouble';
import { idOf, type Task } from '../../domain/model/records';
import { useDraft, useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import type { ListHandle } from '../../ui/VirtualList.types';
import { BacklogRow } from './BacklogRow';
import { isDated, startsSection } from './sections';

export function BacklogList(): ReactNode {
  const backlog = useStoreState(({ workspace }) => workspace.backlog);
  const highlighted = useStoreState((state) => state.highlighted);
  const [pasted] = useDraft('pasted');
  const litIndex = backlog.findIndex(({ id }) => id === highlighted?.taskId);
  const sectionStarts = useMemo(
    () => new Set(backlog.filter(startsSection)),
    [backlog],
  );

  const datedLabel = useReminderTrouble() ? 'With a time' : 'With a reminder';
  const sectionOf = (task: Task) => (isDated(task) ? datedLabel : 'Whenever');

  const list = useRef<ListHandle>(null);
  const showLit = useEffectEvent(
    () => litIndex >= 0 && list.current?.showRow(litIndex),
  );
  useLayoutEffect(() => void showLit(), [highlighted]);

  return (
    <View style={styles.list}>
      <Text aria-live="polite" style={layout.spokenOnly}>
        {litIndex >= 0 && `${backlog.length} in your backlog`}
      </Text>
      {backlog.length === 0 ? (
        <Text
          tone="textSecondary"
          testID="empty-backlog"
          style={[layout.column, layout.centredText, styles.empty]}
        >
          {pasted.length === 0 && 'Nothing queued. Add something for later.'}
        </Text>
      ) : (
        <VirtualList
          ref={list}
          items={backlog}
          keyOf={idOf}
          contentStyle={layout.column}
          renderRow={(task) => (
            <BacklogRow
              task={task}
              section={sectionStarts.has(task) ? sectionOf(task) : undefined}
              isLit={task === backlog[litIndex]}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  empty: { marginTop: space.lg },
});
