import { StyleSheet } from 'react-native';

import { size, space } from './metrics';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Keeps its natural width in a wrapping row, and takes what is left over. */
  grow: { flexGrow: 1, flexShrink: 1 },
  /** The centred column that all content sits in. */
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  columns: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.twoColumns,
    alignSelf: 'center',
  },
  scrollEnd: { paddingBottom: space.xl },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  /** Shares a wrapping row equally, or takes a line of its own when text is large. */
  share: { flexGrow: 1, minWidth: '45%' },
  rowEnd: { marginLeft: 'auto', justifyContent: 'flex-end', flexShrink: 1 },
  centredText: { textAlign: 'center' },
  /** Out of sight, but read by screen readers. */
  spokenOnly: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
