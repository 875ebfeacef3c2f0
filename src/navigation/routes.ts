import type {
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import paths from './paths.json';

export type TabRoutes = Record<
  'Focus' | 'Backlog' | 'Stats' | 'Settings',
  undefined
>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Switch: undefined;
  TaskEdit: { taskId: string };
  Remind: { taskId: string };
  FixTime: { sessionId?: string; taskId?: string };
  TaskTime: { taskId: string; day: number };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes its types
    interface RootParamList extends RootRoutes {}
  }
}

/** A phone's links go to the store instead, since they can resume a task. */
export const linking: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Focus: '',
          Backlog: paths.Backlog,
          Stats: paths.Stats,
          Settings: paths.Settings,
        },
      },
      Switch: paths.Switch,
      TaskEdit: paths.TaskEdit,
      Remind: paths.Remind,
      FixTime: paths.FixTime,
      TaskTime: paths.TaskTime,
    },
  },
};
