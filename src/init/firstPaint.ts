import { ENTRY_WORDS } from '../components/entry/entryWords';
import { formatClock } from '../domain/time/durations';
import { elapsedMs } from '../domain/timer/timing';
import { checkTitle } from '../domain/titles/titles';
import { UNAVAILABLE_WORDS } from '../screens/unavailable/unavailableWords';
import type { Runtime } from '../store/runtime';
import { backdrop, color } from '../theme/color';
import { radius, size, space } from '../theme/metrics';
import { DIGITS_FIT, fieldRoom, stageHeight } from '../theme/stage';
import { font, typography } from '../theme/typography';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = `box-sizing: border-box; ${css}`;
  made.append(...children);
  return made;
}

/** It types into the same draft as the field that takes its place. */
function field({ drafts, actions }: Runtime): HTMLTextAreaElement {
  const input = element(
    'textarea',
    `width: 100%; margin-top: ${fieldRoom(innerHeight).marginTop}px; padding: ${space.xl + space.xs}px ${space.lg}px;
     font: ${typography.prompt.fontSize}/${typography.prompt.lineHeight} ${font.regular}; color: inherit; background: ${color.sunken};
     border: ${size.hairline}px solid ${color.running}; border-radius: ${radius.card}px; outline: none; resize: none`,
  );
  input.rows = 1;
  input.spellcheck = false;
  input.ariaLabel = input.placeholder = ENTRY_WORDS.start.field;
  input.value = drafts.getState().task;
  input.oninput = () => drafts.setState({ task: input.value });
  input.onkeydown = async (event) => {
    if (event.key !== 'Enter' || event.isComposing) return;
    event.preventDefault();
    if (checkTitle(input.value).isValid && (await actions.start(input.value)))
      drafts.setState({ task: '' });
  };
  return input;
}

function task(title: string, time: string): HTMLElement {
  const hasColumns = innerWidth >= size.twoColumnWindow;
  const buttons = size.controlLarge + size.control + 2 * space.sm;
  const digits = element(
    'div',
    `font: calc(clamp(${size.ringSmallest}px, 100cqh - ${space.sm}px, ${size.ringLargest}px) * ${DIGITS_FIT / time.length}) ${font.display};
     font-variant-numeric: tabular-nums`,
    time,
  );
  digits.role = 'timer';
  return element(
    'div',
    `display: grid; grid-template-rows: auto 1fr; text-align: center; min-height: ${stageHeight(innerHeight, hasColumns) - buttons}px;
     translate: ${hasColumns ? -Math.min(innerWidth, size.twoColumns) / 4 : 0}px`,
    element(
      'h2',
      `margin: ${space.sm}px auto; max-width: ${size.stage}px; overflow-wrap: anywhere;
       font: ${typography.title.fontSize}/${typography.title.lineHeight} ${font.strong}`,
      title,
    ),
    element(
      'div',
      `display: grid; place-content: center; container-type: size; min-height: ${size.bar}px`,
      digits,
    ),
  );
}

/** Shows Focus's field, or the current task and its time, while the screens load. Settles once that is painted. */
export async function drawFirstPaint(runtime: Runtime): Promise<void> {
  await new Promise(runtime.store.subscribe);
  const { phase, workspace } = runtime.store.getState();
  if (phase.name !== 'previewing') return;
  const shown = workspace.current
    ? task(
        workspace.current.title,
        formatClock(elapsedMs(workspace, Date.now())),
      )
    : field(runtime);
  const top = size.bar * (innerWidth >= size.wideWindow ? 2 : 1);
  const page = element(
    'main',
    `flex: 1; color: ${color.text}; background: ${backdrop.focus};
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
