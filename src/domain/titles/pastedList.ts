import { cleanText } from './titles';

export const MOST_PASTED_LINES = 200;

const LINE_END = /[\n\r\v\f\u0085\u2028\u2029]+/;
// A dash or a number needs a space after it, so "-5 degrees" and "1.5 kg" keep theirs.
const MARKERS =
  /^(?:[•◦▪▫‣⁃·●○■□☐☑☒✓✔✅]\ufe0f? ?|(?:[-*+–—>]|\(?\d{1,3}[.)]|\(?[a-z]\)|\[[ xX✓]?\])(?: |$))+/u;

/** The lines that say something, without bullets, numbering or checkboxes. It stops one past the limit. */
export function splitList(pasted: string): string[] {
  const lines: string[] = [];
  for (const raw of pasted.split(LINE_END)) {
    const line = cleanText(raw).replace(MARKERS, '');
    if (line && lines.push(line) > MOST_PASTED_LINES) break;
  }
  return lines;
}
