import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';

import type { LiveActivityState } from '../../domain/timer/liveActivity';

interface Props extends LiveActivityState {
  pausedClock: string;
  colors: Record<
    'text' | 'textSecondary' | 'running' | 'accentText' | 'ground',
    string
  >;
}

/** Runs in the widget extension as a string, so it can use nothing from outside itself. */
export function taskActivityLayout(props: Props): LiveActivityLayout {
  'widget';
  const { colors, parked, paused } = props;
  const tint = paused ? colors.textSecondary : colors.running;
  const yearMs = 365 * 24 * 60 * 60 * 1000;

  // A system timer takes all the width that it is offered, hence the frame.
  const timer = (size: number, width: number) => (
    <Text
      timerInterval={
        paused
          ? undefined
          : {
              lower: new Date(props.startedAtEpoch),
              upper: new Date(props.startedAtEpoch + yearMs),
            }
      }
      countsDown={false}
      modifiers={[
        font({ size, weight: 'semibold' }),
        monospacedDigit(),
        foregroundStyle(tint),
        lineLimit(1),
        minimumScaleFactor(0.5),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
      ]}
    >
      {props.pausedClock}
    </Text>
  );
  const title = (size: number, lines: number) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(colors.text),
        lineLimit(lines),
      ]}
    >
      {props.taskTitle}
    </Text>
  );
  const summary = (inset: number) => (
    <VStack
      alignment="leading"
      spacing={12}
      modifiers={[
        padding({ all: inset }),
        activityBackgroundTint(colors.ground),
      ]}
    >
      <HStack spacing={8}>
        <Image systemName={paused ? 'pause.fill' : 'timer'} color={tint} />
        {title(17, 2)}
        <Spacer />
        {timer(24, 104)}
      </HStack>
      {parked ? (
        <Link destination={parked.link}>
          <Text
            modifiers={[
              font({ size: 15 }),
              foregroundStyle(colors.accentText),
              lineLimit(1),
            ]}
          >
            {'Resume ' + parked.title}
          </Text>
        </Link>
      ) : null}
    </VStack>
  );

  return {
    banner: summary(16),
    compactLeading: (
      <HStack modifiers={[frame({ maxWidth: 80 })]}>{title(13, 1)}</HStack>
    ),
    compactTrailing: timer(13, 56),
    minimal: timer(11, 32),
    expandedBottom: summary(4),
  };
}
