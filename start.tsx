import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from './src/init/Root';
import { startRuntime } from './src/init/runtime';
import { createServices } from './src/services/platform';

void preventAutoHideAsync();

// Outside React, so that it also runs when a notification wakes the app with no screen.
const runtime = startRuntime(createServices());

registerRootComponent(() => <Root runtime={runtime} />);
