import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import type { VirtualListProps } from './VirtualList.types';

export function VirtualList<Item>({
  ref,
  items,
  keyOf,
  renderRow,
  header,
  contentStyle,
}: VirtualListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  // Rows have no place to scroll to until the first of them are measured.
  const [isLoaded, setLoaded] = useState(false);
  const [wanted, setWanted] = useState<{ index: number } | null>(null);

  useImperativeHandle(ref, () => ({
    showTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    showRow: (index) => setWanted({ index }),
  }));

  useEffect(() => {
    if (!wanted || !isLoaded || !list.current) return;
    const { index } = wanted;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex)
      void list.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
  }, [wanted, isLoaded]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={contentStyle}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={header && <View style={contentStyle}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onLoad={() => setLoaded(true)}
    />
  );
}
