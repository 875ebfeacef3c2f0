import { useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
  type UIEvent,
} from 'react';
import { View } from 'react-native';

import { size, space } from '../theme/metrics';
import { useBox } from './useBox';
import type { VirtualListProps } from './VirtualList.types';

/** Rows stay in the page in order and are never recycled, which the Tab key and screen readers need. */
export function VirtualList<Item>({
  ref,
  items,
  keyOf,
  renderRow,
  header,
  contentStyle,
}: VirtualListProps<Item>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerBox, headerProps] = useBox(items.length > 0);

  // eslint-disable-next-line react-hooks/incompatible-library -- it asks not to be memoised, and is not
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (index: number) => keyOf(items[index] as Item),
      [items, keyOf],
    ),
    // Stands in only for rows that have not been drawn, and so measured, yet.
    estimateSize: () => size.bar + space.md,
    scrollMargin: headerBox.height,
    overscan: 1,
  });

  useImperativeHandle(ref, () => ({
    showTop: () => void scroller.current?.scrollTo(0, 0),
    showRow: (index) => virtualizer.scrollToIndex(index),
  }));

  // A fling to the end stays there, though the last rows prove taller than their stand-ins.
  const endedOn = useRef<Item[]>(null);
  const height = virtualizer.getTotalSize();
  useLayoutEffect(() => {
    if (endedOn.current === items) scroller.current?.scrollBy(0, height);
  }, [height, items]);

  function noteEnd({ currentTarget }: UIEvent): void {
    const { scrollTop, clientHeight, scrollHeight } = currentTarget;
    endedOn.current =
      scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1
        ? items
        : null;
  }

  const rows = virtualizer.getVirtualItems();
  return (
    <div ref={scroller} style={SCROLLER} onScrollCapture={noteEnd}>
      <View style={contentStyle}>
        {header && <View {...headerProps}>{header}</View>}
        <div
          style={{
            boxSizing: 'border-box',
            height,
            paddingTop: Math.max(0, (rows[0]?.start ?? 0) - headerBox.height),
          }}
        >
          {rows.map(({ key, index }) => (
            <div
              key={key}
              data-index={index}
              ref={virtualizer.measureElement}
              style={COLUMN}
            >
              {renderRow(items[index] as Item)}
            </div>
          ))}
        </div>
      </View>
    </div>
  );
}

/** As a `View` is, so that what it holds is centred and stretched as on a phone. */
const COLUMN: CSSProperties = { display: 'flex', flexDirection: 'column' };

const SCROLLER: CSSProperties = {
  ...COLUMN,
  flex: '1 1 0',
  minHeight: 0,
  overflow: 'hidden auto',
  overflowAnchor: 'none',
};
