import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../hooks/useIsWide';
import { layout } from '../theme/layout';
import { size, space } from '../theme/metrics';
import { Backdrop } from '../ui/Backdrop';
import { FOCUS_LANDING } from '../ui/focusMarks';
import { Text } from '../ui/Text';
import { HeaderChip } from './HeaderChip';
import { Notices } from './notices/Notices';

interface Props {
  name: 'Focus' | 'Backlog' | 'Stats' | 'Settings';
  /** The nudge is in view among the children, so it is not asked at the foot. */
  showsNudge?: boolean;
  children?: ReactNode;
}

/** The frame of each tab. Notices take their own room at the foot, so they cover no control. */
export function Screen({
  name,
  showsNudge = false,
  children,
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFocus = name === 'Focus';
  // The tab bar takes the inset on its own side.
  const insets = {
    paddingTop: isWide ? 0 : top,
    paddingBottom: isWide ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <Backdrop variant={isFocus ? 'focus' : 'plain'} role="main" style={insets}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? top + size.bar : 0}
        style={layout.fill}
      >
        <View style={[layout.column, styles.header]}>
          <Text {...FOCUS_LANDING} variant="screenName" headingLevel={1}>
            {name}
          </Text>
          <HeaderChip isOnFocus={isFocus} />
        </View>
        <View style={layout.fill}>{children}</View>
        <Notices showsNudge={showsNudge} />
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    minHeight: size.bar,
    paddingTop: space.sm,
  },
});
