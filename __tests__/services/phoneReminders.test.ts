import { Linking } from 'react-native';

import { HOUR, MINUTE } from '../../src/domain/time/durations';
import { liveActivityState } from '../../src/domain/timer/liveActivity';
import { settle } from '../support/device';
import { library, system } from '../support/expoNotifications';
import { launchedPhone } from '../support/phone';

const contents = (requests) =>
  [...requests.values()].map(({ content }) => content);
const reminders = (requests) =>
  contents(requests).filter(({ sticky }) => !sticky);
const ongoing = () => contents(system.shown).find(({ sticky }) => sticky);

async function comeBack() {
  globalThis.setAppState('active');
  await settle();
}

let phone;
async function switchAndAdd() {
  await phone.act('start', 'Draft report');
  await phone.act('start', 'Call', 'Page two');
  await phone.add('Taxes', { inMs: HOUR + 1 });
}

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(async () => {
    phone = await launchedPhone(os);
    await switchAndAdd();
  });

  test('a nudge has its words, its note where there is room, and gets through Focus modes', () => {
    expect(reminders(system.pending)[0]).toEqual({
      title: 'Go back to this?',
      ...(os === 'ios'
        ? { body: 'Draft report', subtitle: 'Page two' }
        : { body: 'Draft report\nPage two' }),
      categoryIdentifier: 'return',
      interruptionLevel: 'timeSensitive',
      sound: true,
    });
    expect(
      system.categories.get('return').map(({ buttonTitle }) => buttonTitle),
    ).toEqual(['Go back', 'Later']);
  });

  test('a reminder is never early, and shows while the app is open', async () => {
    const request = [...system.pending.values()].at(-1);
    expect(request.trigger.date).toBe(Date.now() + HOUR + 1000);
    expect(await system.handler.handleNotification({ request })).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test.each([
    ['Draft report', 'Go back', { current: { title: 'Draft report' } }, 2],
    ['Draft report', 'Later', { lastSwitch: { nudgeDismissed: true } }, 1],
    ['Draft report', undefined, { current: { title: 'Call' } }, 1],
    ['Taxes', 'Start now', { current: { title: 'Taxes' } }, 2],
    ['Taxes', 'Done', { backlog: [], current: { title: 'Call' } }, 1],
    [
      'Taxes',
      'In 15 min',
      { backlog: [{ dueAt: +new Date('2027-01-06T16:15Z') }] },
      1,
    ],
    ['Taxes', undefined, { current: { title: 'Call' } }, 1],
  ])(
    'with the app killed, %s: %s acts once',
    async (title, label, workspace, switches) => {
      phone.kill();
      await phone.wait(2 * HOUR);
      await phone.press(title, label);
      await phone.relaunch();
      await phone.relaunch();
      expect(phone.state().workspace).toMatchObject(workspace);
      expect(phone.rows('switches')).toHaveLength(switches);
      expect(phone.state().destination).toBeNull();
      expect(JSON.stringify(reminders(system.shown))).not.toContain(title);
    },
  );

  test.each([
    [
      'an edit',
      () => phone.act('edit', phone.task('Taxes').id, { due: null }),
      ['Go back to this?'],
    ],
    [
      'a toggle',
      () => phone.act('setToggle', 'returnRemindersOn', false),
      ['Ready for this?'],
    ],
    ['Delete all data', () => phone.act('deleteAllData'), []],
  ])('%s cancels what an earlier run scheduled', async (_, act, left) => {
    await phone.relaunch();
    await act();
    expect(reminders(system.pending).map(({ title }) => title)).toEqual(left);
  });

  test('In 15 min on a killed app schedules the next one without another launch', async () => {
    phone.kill();
    await phone.wait(2 * HOUR);
    await phone.press('Taxes', 'In 15 min');
    expect([...system.pending.values()]).toMatchObject([
      { trigger: { date: Date.now() + 15 * MINUTE } },
    ]);
  });

  test('a notification that is not a reminder is left alone', async () => {
    system.shown.set('other', { identifier: 'other', content: {} });
    await phone.act('deleteAllData');
    await phone.relaunch();
    expect([...system.shown.keys()]).toEqual(['other']);
  });
});

test('Done on a killed iPhone counts from the press, and waits for a write that works', async () => {
  phone = await launchedPhone('ios');
  await phone.add('Pills', { inMs: MINUTE });
  phone.kill();
  await phone.wait(2 * MINUTE);
  await phone.press('Pills', 'Done');
  const pressedAt = Date.now();
  await phone.wait(24 * HOUR);
  phone.faults.failAll = true;
  await phone.launch();
  expect(phone.task('Pills').status).toBe('backlog');
  phone.faults.failAll = false;
  await phone.relaunch();
  expect([phone.task('Pills').completedAt, system.journal]).toEqual([
    pressedAt,
    {},
  ]);
});

describe('on Android', () => {
  beforeEach(async () => {
    phone = await launchedPhone('android');
  });

  test('permission is asked once there is a channel, and a refusal is still one at the next launch', async () => {
    system.permission = { granted: false, canAskAgain: true };
    await phone.act('start', 'Draft report');
    expect([phone.state().permission, ongoing()]).toEqual([
      'undetermined',
      undefined,
    ]);
    expect(phone.runtime.services.log.lines().join()).not.toContain('activity');
    await phone.act('start', 'Call');
    expect([phone.state().permission, ongoing().title]).toEqual([
      'granted',
      'Call',
    ]);

    system.permission = { granted: false, canAskAgain: true };
    await phone.relaunch();
    expect(phone.state().permission).toBe('denied');
  });

  test('a blocked Reminders channel is not "Allowed"', async () => {
    await switchAndAdd();
    system.channels.get('reminders').importance =
      library.AndroidImportance.NONE;
    await comeBack();
    expect(phone.state()).toMatchObject({
      permission: 'denied',
      remindersBlocked: true,
    });
  });

  test('a link that recreates the activity is followed, once', async () => {
    await switchAndAdd();
    const { parked } = liveActivityState(phone.state().workspace, Date.now());
    Linking.getInitialURL.mockResolvedValue(parked.link);
    await comeBack();
    expect(phone.task('Draft report').status).toBe('active');
    phone.runtime.store.setState({ destination: null });
    await comeBack();
    expect(phone.state().destination).toBeNull();
  });

  test('a database that the system closed is opened again', async () => {
    await phone.act('start', 'Draft report');
    phone.closeConnections();
    expect(await phone.act('start', 'Call')).toBe(true);
    expect(phone.rows('switches')).toHaveLength(1);
  });

  test('the current task shows silently, and a tap opens Focus and leaves it there', async () => {
    await switchAndAdd();
    expect(ongoing()).toMatchObject({
      title: 'Call',
      body: expect.stringMatching(/^Running since 14.00/),
      sound: false,
    });
    const request = system.shown.get('current-task');
    expect(system.channels.get(request.trigger.channelId).importance).toBe(
      library.AndroidImportance.LOW,
    );
    expect(await system.handler.handleNotification({ request })).toMatchObject({
      shouldPlaySound: false,
    });

    await phone.wait(5 * MINUTE);
    await phone.act('pause');
    phone.runtime.store.setState({ destination: null });
    await phone.press('Paused at 5m');
    expect([phone.state().destination, ongoing().title]).toEqual([
      'Focus',
      'Call',
    ]);
  });

  test.each([
    ['Done', () => phone.act('finish', phone.task('Call').id)],
    ['its toggle', () => phone.act('setToggle', 'liveActivityOn', false)],
    ['Delete all data', () => phone.act('deleteAllData')],
  ])('the current task goes on %s', async (_, act) => {
    await switchAndAdd();
    await phone.relaunch();
    await act();
    expect(ongoing()).toBeUndefined();
  });
});

test.each([
  ['another offset', -540],
  ['other daylight saving', -60],
])(
  'after travel to %s, a cache like Hermes’s lets go of the old zone',
  async (_, offset) => {
    await launchedPhone('ios');
    // The 32 spans used last, each reaching 19 days.
    let [spans, zone] = [[], 0];
    const cached = jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockImplementation(function () {
        const span = spans.find(
          ({ at }) => Math.abs(at - this) <= 19 * 24 * HOUR,
        ) ?? { at: +this, zone };
        spans = [span, ...spans.filter((other) => other !== span)].slice(0, 32);
        return span.zone;
      });
    for (const next of [offset, 0, offset]) {
      new Date().getTimezoneOffset();
      zone = next;
      expect(new Date().getTimezoneOffset()).not.toBe(next);
      await comeBack();
      expect(new Date().getTimezoneOffset()).toBe(next);
    }
    cached.mockRestore();
  },
);
