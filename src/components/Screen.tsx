import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreState } from '../hooks/useRuntime';
import { layout } from '../theme/layout';
import { size, space } from '../theme/metrics';
import { Backdrop } from '../ui/Backdrop';
import { FOCUS_LANDING } from '../ui/focusMarks';
import { Text } from '../ui/Text';
import { useIsShort, useIsSmallPhone, useIsWide } from '../ui/windowSize';
import { HeaderChip } from './HeaderChip';
import { Questions } from './questions/Questions';
import { MessageToast } from './toasts/MessageToast';
import { UndoToast } from './toasts/UndoToast';

interface Props {
  name: 'Focus' | 'Backlog' | 'Stats' | 'Settings';
  /** What the foot asks. */
  questions?: ReactNode;
  hasColumns?: boolean;
  children?: ReactNode;
}

/** The frame of each tab. Toasts and questions take their own room at the foot, so they cover no control. */
export function Screen({
  name,
  questions = <Questions />,
  hasColumns,
  children,
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const isFocus = name === 'Focus';
  // The tab bar takes the inset on its own side.
  const insets = {
    paddingTop: isWide ? 0 : top,
    paddingBottom: isWide ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  // A small phone cannot spare a toast its own room.
  const isToastInHeader = useIsSmallPhone();
  const hasToast = useStoreState(
    ({ message, undoables }) => message !== null || undoables.length > 0,
  );
  const lendsHeader = isToastInHeader && hasToast;
  const toasts = (
    <>
      <MessageToast />
      <UndoToast />
    </>
  );

  return (
    <Backdrop variant={isFocus ? 'focus' : 'plain'} role="main" style={insets}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? top + size.bar : 0}
        style={layout.fill}
      >
        <View
          style={[
            layout.column,
            hasColumns && layout.columns,
            layout.spreadRow,
            isShort ? styles.shortHeader : styles.header,
          ]}
        >
          <Text
            {...FOCUS_LANDING}
            variant="screenName"
            headingLevel={1}
            style={lendsHeader && layout.spokenOnly}
          >
            {name}
          </Text>
          {lendsHeader ? (
            <View aria-live="polite" style={layout.fill}>
              {toasts}
            </View>
          ) : (
            <HeaderChip isOnFocus={isFocus} />
          )}
        </View>
        <View style={layout.fill}>{children}</View>
        <View aria-live="polite" style={[layout.column, styles.foot]}>
          {!isToastInHeader && toasts}
          {questions}
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  shortHeader: { minHeight: size.target },
  header: { minHeight: size.bar, paddingTop: space.sm },
  foot: { maxHeight: '56%' },
});
