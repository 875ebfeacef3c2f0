import { startMenuBar } from './desktop/page/menuBar';
import { preparePopover } from './desktop/page/popoverWindow';
import { mountScreens } from './src/init/mountScreens';
import { addPageStyles } from './src/init/pageStyles';
import { startRuntime } from './src/init/runtime';
import { createServices } from './src/services/platform.desktop';

const runtime = startRuntime(createServices());
addPageStyles();
startMenuBar(runtime, preparePopover(runtime));
mountScreens(runtime);
