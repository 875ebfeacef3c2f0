import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Task } from '../../domain/model/records';
import { useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { stageHeight } from '../../theme/stage';
import { useTextScale } from '../../ui/useTextScale';
import { CurrentTask } from './CurrentTask';
import { RemindersBanner } from './RemindersBanner';
import { ResumeOffer } from './ResumeOffer';
import { StartForm } from './StartForm';
import { useHasColumns } from './useHasColumns';

interface Props {
  offered?: Task;
  /** The room that the screen's frame leaves, as measured. */
  viewHeight: number;
}

/** The top of Focus. Its buttons sit at its foot, and the ring takes whatever the words leave. */
export function Stage({ offered, viewHeight }: Props): ReactNode {
  const current = useStoreState(({ workspace }) => workspace.current);
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const wanted = stageHeight(height, useHasColumns());
  const minHeight = Math.min(wanted * textScale, viewHeight - space.sm);

  return (
    <View style={[layout.tightStack, current && { minHeight }]}>
      <RemindersBanner />
      {offered && <ResumeOffer task={offered} />}
      {current ? (
        <CurrentTask task={current} room={minHeight} />
      ) : (
        <StartForm isSecondary={Boolean(offered)} />
      )}
    </View>
  );
}
