import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ListHandle {
  showTop(): void;
  /** Scrolls only if the row is not wholly in view. */
  showRow(index: number): void;
}

/** Only the rows near the view are drawn, and each takes the height that it needs. */
export interface VirtualListProps<Item> {
  ref?: Ref<ListHandle>;
  items: Item[];
  keyOf(item: NoInfer<Item>): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}
