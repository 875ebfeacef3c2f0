import type { ReactNode } from 'react';

import { startMenuBar } from './desktop/page/menuBar';
import { Popover } from './desktop/page/Popover';
import { Root } from './src/init/Root';
import { startRuntime } from './src/init/runtime';
import { thisWindow } from './src/services/desktopShell';
import { createServices } from './src/services/platform.desktop';

// Both windows load this page. Only the main one opens the database.
const runtime = thisWindow() === 'main' ? startRuntime(createServices()) : null;
if (runtime) startMenuBar(runtime);

export default function App(): ReactNode {
  return runtime ? <Root runtime={runtime} /> : <Popover />;
}
