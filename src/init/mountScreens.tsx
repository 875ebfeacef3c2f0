// Sets up import().
import 'expo';
import { AppRegistry } from 'react-native';

import type { Runtime } from '../store/runtime';
import { Root } from './Root';

/** React takes the first paint's place when it has the data to draw. */
export function mountScreens(runtime: Runtime): void {
  AppRegistry.registerComponent('main', () => Root);
  AppRegistry.runApplication('main', {
    rootTag: document.getElementById('root'),
    initialProps: { runtime },
  });
}
