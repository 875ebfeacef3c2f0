import { drawFirstPaint, drawLoadFailure } from './src/init/firstPaint';
import { addPageStyles } from './src/init/pageStyles';
import { startRuntime } from './src/init/runtime';
import { formatTime } from './src/services/clock/dateWords';
import { createServices } from './src/services/platform';

// The database and the first paint start here, without React. The page's second script holds the screens.
const runtime = startRuntime(createServices());
addPageStyles();

// Any other address is another screen, or an answer that may change the task.
const opensOnFocus = location.pathname + location.hash === '/';
// The first date loads the locale's data, which is slow. With no first paint to delay, that can overlap storage waking up.
if (!opensOnFocus) formatTime(0);

void Promise.all([
  opensOnFocus && drawFirstPaint(runtime),
  new Promise((loaded) => addEventListener('DOMContentLoaded', loaded)),
])
  .then(() => import('./src/init/mountScreens'))
  .then(({ mountScreens }) => mountScreens(runtime))
  .catch((error) => {
    runtime.services.log.error('loading the screens', error);
    drawLoadFailure();
  });
