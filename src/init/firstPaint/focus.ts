import { ENTRY_WORDS } from '../../components/entry/entryWords';
import { formatClock } from '../../domain/time/durations';
import { elapsedMs } from '../../domain/timer/timing';
import { checkTitle } from '../../domain/titles/titles';
import type { Runtime } from '../../store/runtime';
import { color } from '../../theme/color';
import { radius, size, space } from '../../theme/metrics';
import { DIGITS_FIT, fieldRoom, stageHeight } from '../../theme/stage';
import { font, typography } from '../../theme/typography';
import { element, fontOf } from './element';

/** It types into the same draft as the field that takes its place. */
function field({ drafts, actions }: Runtime): HTMLTextAreaElement {
  const input = element(
    'textarea',
    `width: 100%; margin-top: ${fieldRoom(innerHeight).marginTop}px; padding: ${space.xl + space.xs}px ${space.lg}px;
     ${fontOf(typography.prompt)} color: inherit; background: ${color.sunken};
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
       ${fontOf(typography.title)}`,
      title,
    ),
    element(
      'div',
      `display: grid; place-content: center; container-type: size; min-height: ${size.bar}px`,
      digits,
    ),
  );
}

/** The current task and its time, or else the field. */
export function sketchFocus(runtime: Runtime): HTMLElement {
  const { workspace } = runtime.store.getState();
  return workspace.current
    ? task(
        workspace.current.title,
        formatClock(elapsedMs(workspace, Date.now())),
      )
    : field(runtime);
}
