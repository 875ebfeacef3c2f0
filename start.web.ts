import {
  drawFirstPaint,
  drawLoadFailure,
} from './src/init/firstPaint/firstPaint';
import { addPageStyles } from './src/init/pageStyles';
import { startRuntime } from './src/init/runtime';
import { formatTime } from './src/services/clock/dateWords';
import { createServices } from './src/services/platform';

// The database and the first paint start here, without React. The page's second script holds the screens.
const runtime = startRuntime(createServices());
addPageStyles();

// A fragment is an answer that may change the task, so it has no first paint.
const address = location.pathname.replaceAll('/', '') + location.hash;
// The first date loads the locale's data, which is slow. Focus paints without one, and elsewhere it overlaps storage waking up.
if (address) formatTime(0);

void Promise.all([
  drawFirstPaint(runtime, address),
  new Promise((loaded) => addEventListener('DOMContentLoaded', loaded)),
])
  .then(() => import('./src/init/mountScreens'))
  .then(({ mountScreens }) => mountScreens(runtime))
  .catch((error) => {
    runtime.services.log.error('loading the screens', error);
    drawLoadFailure();
  });
