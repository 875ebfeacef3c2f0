import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { MINUTE } from '../../src/domain/time/durations';
import { createDynamicIsland } from '../../src/services/liveActivity/dynamicIsland';
import { createDevice, settle } from '../support/device';

/** ActivityKit, as far as expo-widgets shows it. */
const mockSystem = { activities: [], layout: '', isRefused: false };

jest.mock('expo-widgets', () => ({
  createLiveActivity(_, layout) {
    mockSystem.layout = layout;
    return {
      getInstances: () => [...mockSystem.activities],
      start(props, url) {
        if (mockSystem.isRefused) throw new Error('Live Activities are off');
        const activity = {
          props,
          url,
          update: async (next) => (activity.props = next),
          async end(policy) {
            if (policy === 'immediate')
              mockSystem.activities = mockSystem.activities.filter(
                (other) => other !== activity,
              );
          },
        };
        mockSystem.activities.push(activity);
      },
    };
  },
}));

const widgetRuntime = createContext({ console });

beforeAll(() => {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  execFileSync(
    process.execPath,
    ['node_modules/expo-widgets/scripts/build-bundle.mjs', process.cwd()],
    { env, stdio: 'pipe' },
  );
  runInContext(
    readFileSync(
      'node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle',
      'utf8',
    ),
    widgetRuntime,
  );
}, 300_000);

/** The props of every view in one form of the activity, as the widget extension would draw it. */
function draw(form) {
  expect(mockSystem.activities).toHaveLength(1);
  const props = JSON.stringify(mockSystem.activities[0].props);
  const forms = runInContext(
    `__expoWidgetLayout = (${mockSystem.layout}); JSON.stringify(__expoWidgetRender(${props}, {}))`,
    widgetRuntime,
  );
  const flatten = (node) =>
    node ? [node.props, ...[node.props.children].flat().flatMap(flatten)] : [];
  return flatten(JSON.parse(forms)[form]);
}

const view = (props) => expect.objectContaining(props);
const tickingFrom = (lower) =>
  view({ timerInterval: view({ lower }), countsDown: false });
const resumeLink = () =>
  draw('expandedBottom').find(({ destination }) => destination).destination;

let device;
beforeEach(async () => {
  Object.assign(mockSystem, { activities: [], isRefused: false });
  device = createDevice();
  device.services.liveActivity = createDynamicIsland();
  await device.launch();
});

test('check 11: the island shows the title and a running timer, and goes after Done', async () => {
  await device.act('start', '**Draft** report');
  for (const form of ['banner', 'compactLeading', 'expandedBottom'])
    expect(draw(form)).toContainEqual(view({ text: '**Draft** report' }));
  for (const form of ['banner', 'compactTrailing', 'minimal', 'expandedBottom'])
    expect(draw(form)).toContainEqual(tickingFrom(Date.now()));
  await device.act('finish', device.task('**Draft** report').id);
  expect(mockSystem.activities).toEqual([]);
});

test('it stands still when paused, and follows Continue and a rename', async () => {
  await device.act('start', 'Draft report');
  await device.wait(2 * MINUTE);
  await device.act('pause');
  expect(draw('compactTrailing')).toEqual([view({ text: '00:02:00' })]);
  await device.wait(MINUTE);
  await device.act('continueTimer');
  await device.act('edit', device.task('Draft report').id, {
    title: 'Final report',
  });
  expect(draw('banner')).toEqual(
    expect.arrayContaining([
      tickingFrom(Date.now() - 2 * MINUTE),
      view({ text: 'Final report' }),
    ]),
  );
});

test('its link resumes the parked task, and a stale or unknown link only opens Focus', async () => {
  for (const title of ['Draft report', 'Call'])
    await device.act('start', title);
  const link = resumeLink();
  await device.wait(MINUTE);
  await device.openLink(link);
  expect(device.task('Draft report').status).toBe('active');

  await device.act('start', 'Call');
  const before = device.dump();
  for (const other of [
    link,
    mockSystem.activities[0].url,
    'taskswitch://%%%',
  ]) {
    device.runtime.store.setState({ destination: null });
    await device.openLink(other);
    expect(device.state().destination).toBe('Focus');
  }
  expect(device.dump()).toEqual(before);
});

test('after a relaunch there is exactly one, or none', async () => {
  await device.act('start', 'Draft report');
  await device.relaunch();
  expect(mockSystem.activities).toHaveLength(1);

  mockSystem.activities = [];
  globalThis.setAppState('active');
  await settle();
  expect(mockSystem.activities).toHaveLength(1);

  device.database.exec(
    "UPDATE tasks SET status = 'deleted'; UPDATE sessions SET endedAt = startedAt",
  );
  await device.relaunch();
  expect(mockSystem.activities).toEqual([]);
});

test('a refusal shows nothing and is no error', async () => {
  mockSystem.isRefused = true;
  expect(await device.act('start', 'Draft report')).toBe(true);
  expect([mockSystem.activities, device.state().message]).toEqual([[], null]);
});
