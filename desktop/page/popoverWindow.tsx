import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { createStore, useStore } from 'zustand';

import { RuntimeContext } from '../../src/hooks/useRuntime';
import { hideWindow, showWindow } from '../../src/services/desktopShell';
import type { Runtime } from '../../src/store/runtime';
import { Popover } from './Popover';

const hide = () => void hideWindow('popover');

function hideOnEscape(event: KeyboardEvent): void {
  if (event.key !== 'Escape' || event.isComposing) return;
  // WebKitGTK passes an unhandled key on to the window. If that has hidden, it loses the next key instead.
  event.preventDefault();
  hide();
}

/** The shell answers `window.open` with the popover: a blank page that this one can draw in. */
function openBlankPage(): HTMLElement | undefined {
  const page = window.open('about:blank')?.document;
  if (!page) return;
  page.write('<!doctype html><html lang="en"><body><div id="root"></div>');
  page.close();
  for (const style of document.querySelectorAll('style:not(:empty)'))
    page.head.append(style.cloneNode(true));
  page.addEventListener('keydown', hideOnEscape, true);
  return page.body.firstElementChild as HTMLElement;
}

/** Gives the way to open the popover, each time with a fresh form. */
export function preparePopover(runtime: Runtime): () => Promise<void> {
  const rootTag = openBlankPage();
  if (!rootTag) return () => showWindow('main');

  const openings = createStore(() => 0);
  function PopoverRoot(): ReactNode {
    const opening = useStore(openings);
    return (
      <RuntimeContext value={runtime}>
        {opening > 0 && <Popover key={opening} onDone={hide} />}
      </RuntimeContext>
    );
  }
  AppRegistry.registerComponent('popover', () => PopoverRoot);
  AppRegistry.runApplication('popover', { rootTag });

  return () => {
    // Only the main window can say why the data cannot be used.
    if (runtime.store.getState().phase.name !== 'ready')
      return showWindow('main');
    openings.setState((count) => count + 1);
    return showWindow('popover');
  };
}
