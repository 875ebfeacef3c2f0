import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, glow } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { Appear } from '../../ui/Appear';
import { CompactButtons } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsSmallPhone } from '../../ui/windowSize';

interface Props {
  text: string;
  isProblem?: boolean;
  children?: ReactNode;
}

export function Toast({ text, isProblem, children }: Props): ReactNode {
  useAnnouncement(text);
  const isSlim = useIsSmallPhone();
  return (
    <Appear
      style={[
        layout.row,
        styles.toast,
        isSlim && styles.slim,
        isProblem && styles.problem,
      ]}
    >
      <Text
        variant={isSlim ? 'caption' : 'small'}
        isUserText
        role={isProblem ? 'alert' : undefined}
        numberOfLines={isProblem ? undefined : isSlim ? 2 : 3}
        style={layout.fill}
      >
        {text}
      </Text>
      <CompactButtons value>{children}</CompactButtons>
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
  slim: {
    minHeight: size.target,
    marginVertical: 0,
    marginBottom: 0,
    paddingVertical: 0,
  },
  problem: { borderColor: color.danger },
});
