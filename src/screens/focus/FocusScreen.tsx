import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import type { Task } from '../../domain/records';
import { useNudgedTask } from '../../hooks/useNudgedTask';
import { useAppState, useDraft } from '../../store/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { CurrentTask } from './CurrentTask';
import { ParkedRow } from './ParkedRow';
import { RemindersBanner } from './RemindersBanner';
import { ResumeOffer } from './ResumeOffer';
import { StartForm } from './StartForm';
import { useFocusFit } from './useFocusFit';

export function FocusScreen(): ReactNode {
  const isReady = useAppState(({ phase }) => phase.name === 'ready');
  const current = useAppState(({ workspace }) => workspace.current);
  const parked = useAppState(({ workspace }) => workspace.parked);
  const offeredId = useAppState((state) => state.offeredId);
  const [hadCurrentTask] = useDraft('hadCurrentTask');
  const nudged = useNudgedTask();
  const { isTight, timerWidth, fitsNudge } = useFocusFit();

  const offered = current
    ? undefined
    : parked.find(({ id }) => id === offeredId);
  const tray = offered ? parked.filter((task) => task !== offered) : parked;
  const hasTray = isReady && (tray.length > 0 || !offered);

  const showsNudge = nudged === offered || (fitsNudge && nudged === tray[0]);

  // What takes the top of the screen would otherwise be left scrolled out of sight.
  const list = useRef<FlatList<Task>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [current?.id, offered?.id],
  );

  const top = (
    <View style={isTight ? layout.tightStack : layout.stack}>
      <RemindersBanner />
      {offered && <ResumeOffer task={offered} isNudged={offered === nudged} />}
      {current ? (
        <CurrentTask task={current} isTight={isTight} timerWidth={timerWidth} />
      ) : (
        <StartForm
          isSecondary={Boolean(offered)}
          isUnseen={!isReady && hadCurrentTask}
        />
      )}
      {hasTray && (
        <SectionLabel style={!isTight && styles.trayLabel}>
          {tray.length > 0 ? `Parked · ${tray.length}` : 'Parked'}
        </SectionLabel>
      )}
      {hasTray && tray.length === 0 && (
        <Text variant="small" tone="textSecondary">
          Nothing parked. When you switch, your task waits here.
        </Text>
      )}
    </View>
  );

  return (
    <Screen name="Focus" showsNudge={showsNudge}>
      <FlatList
        ref={list}
        data={tray}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ParkedRow
            task={item}
            hasShortcut={item === (nudged ?? parked[0])}
            isNudged={showsNudge && item === nudged}
          />
        )}
        ListHeaderComponent={top}
        initialNumToRender={4}
        windowSize={3}
        // Android would detach the field, and lose its focus, as it scrolls out of sight.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.scrollEnd]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ trayLabel: { marginTop: space.md } });
