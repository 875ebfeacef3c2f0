import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, glow } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { Appear } from '../../ui/Appear';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface Props {
  text: string;
  isProblem?: boolean;
  children?: ReactNode;
}

export function Toast({ text, isProblem, children }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <Appear style={[layout.row, styles.toast, isProblem && styles.problem]}>
      <Text
        variant="small"
        role={isProblem ? 'alert' : undefined}
        numberOfLines={isProblem ? undefined : 2}
        style={layout.fill}
      >
        {text}
      </Text>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: size.controlLarge,
    marginVertical: space.xs,
    marginBottom: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: color.toast,
    boxShadow: glow.lifted,
    borderRadius: radius.lg,
    borderWidth: size.hairline,
    borderColor: color.track,
  },
  problem: { borderColor: color.danger },
});
