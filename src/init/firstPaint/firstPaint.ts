import paths from '../../navigation/paths.json';
import { UNAVAILABLE_WORDS } from '../../screens/unavailable/unavailableWords';
import type { Runtime } from '../../store/runtime';
import { backdrop, color } from '../../theme/color';
import { radius, size, space } from '../../theme/metrics';
import { font } from '../../theme/typography';
import { sketchBacklog } from './backlog';
import { element } from './element';
import { sketchFocus } from './focus';

const SKETCHES = new Map([
  ['', { sketch: sketchFocus, ground: backdrop.focus }],
  [paths.Backlog, { sketch: sketchBacklog, ground: backdrop.plain }],
]);

/** Shows what the user came to see, while the screens load. Settles once that is painted. */
export async function drawFirstPaint(
  runtime: Runtime,
  address: string,
): Promise<void> {
  const { sketch, ground } = SKETCHES.get(address) ?? {};
  if (!sketch) return;
  await new Promise(runtime.store.subscribe);
  if (runtime.store.getState().phase.name !== 'previewing') return;
  const shown = sketch(runtime);
  const top = size.bar * (innerWidth >= size.wideWindow ? 2 : 1);
  const page = element(
    'main',
    `flex: 1; color: ${color.text}; background: ${ground};
     padding: ${top}px max(${space.gutter}px, 50vw - ${size.content / 2 - space.gutter}px)`,
    shown,
  );
  document.getElementById('root')?.append(page);
  shown.focus();
  if (!document.hidden)
    await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
}

/** Takes the place of a first paint that no screens will follow. */
export function drawLoadFailure(): void {
  const [title, explanation] = UNAVAILABLE_WORDS.unloaded;
  const retry = element(
    'button',
    `padding: ${space.lg}px ${space.xl}px; border: 0; border-radius: ${radius.pill}px;
     font: inherit; color: ${color.onAccent}; background: ${color.accent}`,
    'Try again',
  );
  retry.onclick = () => location.reload();
  const page = element(
    'main',
    `margin: auto; padding: ${space.gutter}px; text-align: center; color: ${color.text}; font-family: ${font.regular}`,
    element('h1', '', title),
    element('p', '', explanation),
    retry,
  );
  document.getElementById('root')?.replaceChildren(page);
}
