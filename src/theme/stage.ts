import { size, space } from './metrics';

/** Of the window's height, so that the latest parked task shows below. */
const SHARE_ABOVE_TRAY = 0.56;
/** The digits' font size times their number, as a share of the ring's width. */
export const DIGITS_FIT = 1.4;

/** The height that the running task takes at the top of Focus, given the room. */
export const stageHeight = (height: number, hasColumns: boolean): number =>
  hasColumns ? size.stageWide : Math.min(size.stage, height * SHARE_ABOVE_TRAY);

/** Only a window taller than a small phone's spends height on calm around the field. */
export function fieldRoom(height: number): {
  marginTop: number;
  minHeight: number;
} {
  const spare = Math.max(0, height - size.smallPhone);
  return { marginTop: space.sm + spare * 0.4, minHeight: spare };
}
