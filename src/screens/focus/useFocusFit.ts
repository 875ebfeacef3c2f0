import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Task } from '../../domain/records';
import { useQuestions } from '../../hooks/useQuestions';
import { useTextScale } from '../../hooks/useTextScale';
import { useAppState } from '../../store/context';
import { size, space } from '../../theme/metrics';
import { lineHeight, textWidth } from '../../theme/typography';
import { showsRemindersBanner } from './RemindersBanner';

const SHARE_OF_HEIGHT = 0.295;
/** The timer's least width, and so its digits' least size, grows this much with large text. */
const MOST_GROWTH = 1.4;

/** At normal text size. They are reckoned, since measuring would move the buttons after the first paint. */
const HEIGHT = {
  banner: 56,
  smallTimer: 64,
  buttons: 136,
  /** The tray's label, and a card with only its question. */
  nudgeFrame: 98,
  questionWords: 80,
  answers: 52,
};
const ANSWERS_WIDTH = 240;

export interface FocusFit {
  /** There is no room for a ring around the digits. */
  isTight: boolean;
  timerWidth: number;
  /** The first parked row would be in view as a nudge. */
  fitsNudge: boolean;
}

function wordsHeight({ title, note }: Task, width: number): number {
  const lines = (text: string) => Math.ceil(textWidth(text) / width);
  return Math.max(
    size.target,
    lines(title) * lineHeight.body + lines(note ?? '') * lineHeight.small,
  );
}

/** A card has its answers beside its words if they fit there, and otherwise below. */
function answersHeight(words: string, width: number): number {
  return textWidth(words) + ANSWERS_WIDTH > width ? HEIGHT.answers : 0;
}

function nudgeHeight(task: Task, width: number): number {
  return (
    HEIGHT.nudgeFrame +
    wordsHeight(task, width) +
    answersHeight(task.title + (task.note ?? ''), width)
  );
}

/** The ring gives way so that the buttons, the latest parked task and any question stay in view. */
export function useFocusFit(): FocusFit {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useTextScale();
  const {
    current,
    parked: [latest],
  } = useAppState((state) => state.workspace);
  const hasBanner = useAppState(showsRemindersBanner);
  const { isForgotten, due } = useQuestions();
  if (!current) return { isTight: false, timerWidth: 0, fitsNudge: false };

  const inner =
    (Math.min(width, size.content) - 2 * (space.gutter + space.lg)) / scale;
  const needed =
    (hasBanner ? HEIGHT.banner : 0) +
    wordsHeight(current, inner) +
    HEIGHT.buttons +
    (latest ? nudgeHeight(latest, inner) : 0);
  const room = height - top - bottom - 2 * size.bar - needed * scale;

  const asked = isForgotten ? current : due[0]?.task;
  const questionHeight = asked
    ? HEIGHT.questionWords + answersHeight(asked.title, inner)
    : 0;
  const ringRoom = room - questionHeight * scale;
  const smallest = size.ringSmallest * Math.min(scale, MOST_GROWTH);
  const largest = Math.min(
    size.ringLargest,
    height * SHARE_OF_HEIGHT,
    ringRoom,
  );
  return {
    isTight: ringRoom < smallest,
    timerWidth: Math.round(Math.max(smallest, largest)),
    fitsNudge: room >= HEIGHT.smallTimer,
  };
}
