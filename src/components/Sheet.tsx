import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color } from '../theme/color';
import { layout } from '../theme/layout';
import { radius, size, space } from '../theme/metrics';
import { Appear } from '../ui/Appear';
import { Button } from '../ui/Button';
import { Draggable } from '../ui/Draggable';
import { ModalLayer } from '../ui/ModalLayer';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';
import { useKeyboardHeight } from '../ui/useKeyboardHeight';
import { webOnly } from '../ui/webOnly';
import { useIsWide } from '../ui/windowSize';
import { MessageToast } from './toasts/MessageToast';

interface Props {
  name: string;
  /** Escape, the scrim or a drag, which can be accidents. */
  onClose: () => void;
  onCancel?: () => void;
  /** Closing would lose something, so a stray tap or drag does not. */
  hasUnsaved?: boolean;
  closeLabel?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

// Or the second half of a double click on the opening button would take focus from the field.
const KEEPS_FOCUS = webOnly({
  onMouseDown: (event: Event) => event.preventDefault(),
});

/** A bottom sheet, or a centred dialog on wide windows. */
export function Sheet({
  name,
  onClose,
  onCancel = onClose,
  hasUnsaved,
  closeLabel = 'Cancel',
  footer,
  children,
}: Props): ReactNode {
  const isWide = useIsWide();
  const keyboardHeight = useKeyboardHeight();
  const { top, bottom } = useSafeAreaInsets();
  // It grows but never shrinks, so the field holds still as suggestions come and go.
  const [minHeight, setMinHeight] = useState(0);
  const dismiss = () => hasUnsaved || onClose();

  return (
    <ModalLayer label={name} onClose={onClose}>
      <Appear style={[StyleSheet.absoluteFill, styles.scrim]} {...KEEPS_FOCUS}>
        <Touchable
          testID="scrim"
          aria-hidden
          accessible={false}
          // Or a page would open the sheet with the keyboard's focus here, out of sight.
          role="none"
          tabIndex={undefined}
          onPress={dismiss}
          style={layout.fill}
        />
      </Appear>
      <View
        style={[
          styles.stage,
          isWide && styles.centred,
          { paddingTop: top + space.xl, paddingBottom: keyboardHeight },
        ]}
      >
        <Appear rises style={[layout.shrink, isWide && styles.dialogWidth]}>
          <Draggable
            axis="y"
            onForward={dismiss}
            grip={
              <View testID="grip">
                {!isWide && <View style={styles.handle} />}
                <View style={styles.header}>
                  <SectionLabel style={layout.shrink}>{name}</SectionLabel>
                  <Button label={closeLabel} kind="ghost" onPress={onCancel} />
                </View>
              </View>
            }
            style={[
              styles.panel,
              isWide && styles.dialog,
              { paddingBottom: bottom },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
            >
              <View
                style={[styles.content, { minHeight }]}
                onLayout={({ nativeEvent }) =>
                  setMinHeight(Math.floor(nativeEvent.layout.height))
                }
              >
                {children}
              </View>
            </ScrollView>
            <View style={layout.column}>
              {footer && <View style={styles.footer}>{footer}</View>}
              <MessageToast />
            </View>
          </Draggable>
        </Appear>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: color.groundRaised,
    borderColor: color.border,
    borderTopWidth: size.hairline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialogWidth: { width: size.dialog },
  dialog: {
    paddingTop: space.sm,
    borderWidth: size.hairline,
    borderRadius: radius.card,
    marginBottom: space.xl,
  },
  handle: {
    alignSelf: 'center',
    marginTop: space.sm,
    width: space.xxl,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  footer: { gap: space.sm, paddingVertical: space.md },
  scroll: { flexGrow: 0 },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.sm },
});
