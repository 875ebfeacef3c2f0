import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useIsWide';
import { useQuestions } from '../../hooks/useQuestions';
import { useTextScale } from '../../hooks/useTextScale';
import { useAppState } from '../../store/context';
import { size, space } from '../../theme/metrics';
import { showsRemindersBanner } from './RemindersBanner';

const SHARE_OF_HEIGHT = 0.295;
/** The ring, and so its digits, grows this much with large text. */
const MOST_GROWTH = 1.4;

/** Heights at normal text size. They are reckoned, since measuring would move the buttons after the first paint. */
const HEIGHT = { buttons: 136, banner: 56, nudgeRow: 192, question: 132 };
/** The width times the line height of one character of a title. */
const CHARACTER_AREA = 240;

/**
 * The ring gives way so that the buttons, the latest parked task and any question stay in view.
 * Null means that there is no room for one around the digits.
 */
export function useRingDiameter(): number | null {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useTextScale();
  const { current, parked } = useAppState((state) => state.workspace);
  const hasBanner = useAppState(showsRemindersBanner);
  const { isForgotten, due } = useQuestions();

  // A wide card has its answers beside its words.
  const saved = useIsWide() ? size.target + space.sm : 0;
  const characters = `${current?.title}${current?.note ?? ''}`.length;
  const titleWidth = Math.min(width, size.content) - 2 * size.target;
  const words = (characters * CHARACTER_AREA * scale) / titleWidth;
  const needed =
    Math.max(size.target, words) +
    HEIGHT.buttons +
    (hasBanner ? HEIGHT.banner : 0) +
    (parked.length > 0 ? HEIGHT.nudgeRow - saved : 0) +
    (isForgotten || due.length > 0 ? HEIGHT.question - saved : 0);
  const room = height - top - bottom - 2 * size.bar - needed * scale;

  const smallest = size.ringSmallest * Math.min(scale, MOST_GROWTH);
  if (room < smallest) return null;
  const wanted = Math.max(smallest, height * SHARE_OF_HEIGHT);
  return Math.round(Math.min(size.ringLargest, wanted, room));
}
