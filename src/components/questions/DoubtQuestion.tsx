import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  FORGOTTEN_SESSION_MS,
  LONG_SESSION_MS,
  sleepInDoubt,
  unvouchedMs,
} from '../../domain/model/doubts';
import type { Instant, Session, Stretch } from '../../domain/model/records';
import { dayStart } from '../../domain/time/calendar';
import { formatDuration } from '../../domain/time/durations';
import { useClock } from '../../hooks/useClock';
import { useActions } from '../../hooks/useRuntime';
import { formatPastTime } from '../../services/clock/dateWords';
import { Button } from '../../ui/Button';
import { QuestionCard, type QuestionProps } from './QuestionCard';

function describe(
  session: Session,
  sleep: Stretch | undefined,
  now: Instant,
): string {
  const today = dayStart(now);
  const range = ({ startedAt, endedAt }: Stretch) =>
    `${formatPastTime(startedAt, now)} to ${startedAt < today && endedAt >= today ? 'today ' : ''}${formatPastTime(endedAt, now)}`;
  const { startedAt, endedAt } = session;
  if (sleep) return `Device asleep from ${range(sleep)}.`;
  return endedAt === null
    ? `It has run since ${formatPastTime(startedAt, now)}, ${formatDuration(now - startedAt)}.`
    : `It ran from ${range({ startedAt, endedAt })}, ${formatDuration(endedAt - startedAt)}.`;
}

export function DoubtQuestion({
  question: { task, session },
  stepper,
}: QuestionProps<'doubt'>): ReactNode {
  const navigation = useNavigation();
  const { keepSession, fixSession } = useActions();
  const sleep = sleepInDoubt(session);
  const detail = useClock((now) => describe(session, sleep, now));
  const isForgotten = useClock(
    (now) => unvouchedMs(session, now) >= FORGOTTEN_SESSION_MS,
  );
  const isLong = useClock(
    (now) => unvouchedMs(session, now) >= LONG_SESSION_MS,
  );

  return (
    <QuestionCard
      asks={isForgotten ? 'Still on this?' : 'Did you take a break?'}
      task={task}
      detail={detail}
      corner={stepper}
    >
      <Button
        label="Keep"
        kind="ghost"
        onPress={() => keepSession(session.id)}
      />
      {isForgotten && (
        <Button
          label="Trim to 12h"
          kind="ghost"
          onPress={() => fixSession(session.id, 'trim')}
        />
      )}
      {isLong && (
        <Button
          label="I stopped earlier"
          kind={sleep ? 'ghost' : 'outline'}
          onPress={() =>
            navigation.navigate('FixTime', { sessionId: session.id })
          }
        />
      )}
      {sleep && (
        <Button
          label="Leave it out"
          kind="outline"
          onPress={() => fixSession(session.id, 'leaveOutSleep')}
        />
      )}
    </QuestionCard>
  );
}
