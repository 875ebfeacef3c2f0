import { webOnly } from './webOnly';

/** A page's focus comes to the last of these when the control that had it goes. */
export const FOCUS_LANDING = webOnly({
  tabIndex: -1,
  dataSet: { landing: '' },
});

/** When one of these goes, a page's focus moves to the one that takes its place. */
export const FOCUS_ROW = webOnly({ dataSet: { row: '' } });
