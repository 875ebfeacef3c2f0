import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTextScale } from '../../hooks/useTextScale';
import { useAppState } from '../../store/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { BacklogRow } from './BacklogRow';
import { layOut, type Item } from './rowLayout';

export function BacklogList(): ReactNode {
  const isReady = useAppState(({ phase }) => phase.name === 'ready');
  const backlog = useAppState(({ workspace }) => workspace.backlog);
  const highlighted = useAppState((state) => state.highlighted);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { items, isStacked } = useMemo(
    () => layOut(backlog, width, textScale),
    [backlog, width, textScale],
  );
  const target = items.find(({ key }) => key === highlighted?.taskId);

  const list = useRef<FlatList<Item>>(null);
  const view = useRef({ offset: 0, height: 0 });

  function revealTarget(): void {
    const { offset, height } = view.current;
    if (!target || height === 0) return;
    const isInView =
      target.offset >= offset &&
      target.offset + target.length <= offset + height;
    if (!isInView)
      list.current?.scrollToOffset({
        offset: Math.max(0, target.offset + (target.length - height) / 2),
        animated: false,
      });
  }
  const onHighlight = useEffectEvent(revealTarget);
  useEffect(() => onHighlight(), [highlighted]);

  function renderItem({ item }: { item: Item }) {
    if (item.task) {
      return (
        <BacklogRow
          task={item.task}
          height={item.length}
          titleLines={item.titleLines}
          isStacked={isStacked}
          isLit={item === target}
        />
      );
    }
    return (
      <View style={[styles.label, { height: item.length }]}>
        <SectionLabel>{item.label}</SectionLabel>
      </View>
    );
  }

  const end = items.at(-1);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <Text aria-live="polite" style={layout.spokenOnly}>
        {target && `${backlog.length} in your backlog`}
      </Text>
      {isReady && !end && (
        <Text
          tone="textSecondary"
          testID="empty-backlog"
          style={[layout.column, layout.centredText, styles.empty]}
        >
          Nothing queued. Add something for later.
        </Text>
      )}
      <FlatList
        ref={list}
        data={items}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({
          index,
          offset: items[index]?.offset ?? 0,
          length: items[index]?.length ?? 0,
        })}
        initialNumToRender={8}
        windowSize={2}
        updateCellsBatchingPeriod={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="none"
        onScroll={({ nativeEvent }) =>
          (view.current.offset = nativeEvent.contentOffset.y)
        }
        onLayout={({ nativeEvent }) => {
          view.current.height = nativeEvent.layout.height;
          revealTarget();
        }}
        onContentSizeChange={revealTarget}
        contentContainerStyle={[
          layout.column,
          { minHeight: end ? end.offset + end.length : 0 },
        ]}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  label: { justifyContent: 'center' },
  empty: { marginTop: space.xxl },
});
