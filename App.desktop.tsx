import type { ReactNode } from 'react';

import { startMenuBar } from './desktop/page/menuBar';
import { preparePopover } from './desktop/page/popoverWindow';
import { Root } from './src/init/Root';
import { startRuntime } from './src/init/runtime';
import { createServices } from './src/services/platform.desktop';

const runtime = startRuntime(createServices());
startMenuBar(runtime, preparePopover(runtime));

export default function App(): ReactNode {
  return <Root runtime={runtime} />;
}
