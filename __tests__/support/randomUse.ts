import * as fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time/durations';
import { settle } from './device';

const title = fc.constantFrom(
  'Report',
  'report',
  'Call mum',
  'Résumé',
  '日本語 😀',
  `"Quoted" <b> 100%_'`,
  'Taxes',
  'Walk',
);
const due = fc.option(
  fc.constantFrom(30 * SECOND, HOUR, 3 * DAY).map((inMs) => ({ inMs })),
);
const position = fc.nat(20);

const by = fc
  .constantFrom(-600, -30, -5, 5, 30)
  .map((minutes) => minutes * MINUTE);
const fix = fc.oneof(fc.constantFrom('remove', 'trim', 'leaveOutSleep'), {
  weight: 3,
  arbitrary: fc.record({ startedAt: by, endedAt: by }, { requiredKeys: [] }),
});

const step = (name, args = [], weight = 1) => ({
  name,
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});

export const USER_STEPS = [
  step('start', [title, fc.constantFrom(undefined, '', 'Page two')], 4),
  step('pickUp', [position], 3),
  step('finish', [position], 2),
  step('remove', [position]),
  step('undo', [], 2),
  step('pause'),
  step('continueTimer'),
  step('dismissNudge'),
  step('fixSession', [position, fix], 3),
  step('keepSession', [position]),
  step('letGo', [position]),
  step('moveToBacklog', [position]),
  step('reopen', [position]),
  step('dismissDue', [position]),
  step('snoozeDue', [position]),
  step('keepParked', [position]),
  step('add', [title, due], 2),
  step('edit', [position, fc.record({ title, due }, { requiredKeys: [] })]),
  step('setToggle', [
    fc.constantFrom('returnRemindersOn', 'dueRemindersOn', 'liveActivityOn'),
    fc.boolean(),
  ]),
  step(
    'wait',
    [fc.constantFrom(1, 20, 50, 400, 800).map((minutes) => minutes * MINUTE)],
    4,
  ),
];

export const MISHAPS = [
  step('relaunch', [], 2),
  step('wait', [fc.constantFrom(20 * SECOND, 8 * DAY)]),
  step(
    'moveClock',
    [
      fc.constantFrom(-30 * SECOND, -HOUR, HOUR, -2 * DAY, 2 * DAY, 3 * HOUR),
      fc.constantFrom('open', 'closed'),
    ],
    3,
  ),
  step('failStatement', [fc.integer({ min: 1, max: 6 })], 2),
  step('permission', [fc.constantFrom('granted', 'granted', 'denied')]),
  step(
    'answer',
    [position, fc.constantFrom('accept', 'later', 'open', 'done', 'snooze')],
    2,
  ),
];

export const randomUse = (steps) =>
  fc.array(fc.oneof(...steps), { minLength: 15, maxLength: 50 });

export async function perform(device, [name, ...args]) {
  const pick = (list) => list[args[0] % list.length];

  if (
    ['wait', 'relaunch', 'failStatement', 'moveClock', 'add'].includes(name)
  ) {
    await device[name](...args);
  } else if (name.endsWith('Session')) {
    // The latest few are the ones with neighbours that are still changing.
    const session = pick(device.rows('sessions').slice(-4));
    const moved = ([end, ms]) => [end, (session[end] ?? Date.now()) + ms];
    if (session)
      await device.act(
        name,
        session.id,
        typeof args[1] === 'object'
          ? Object.fromEntries(Object.entries(args[1]).map(moved))
          : args[1],
      );
  } else if (name === 'permission') {
    device.reminders.permission = args[0];
    globalThis.setAppState('active');
  } else if (name === 'answer') {
    const reminder = pick(device.reminders.sent);
    if (reminder) await device.reminders.answer(reminder.id, args[1]);
  } else if (typeof args[0] === 'number') {
    await device.act(name, pick(device.rows('tasks'))?.id, ...args.slice(1));
  } else {
    await device.act(name, ...args);
  }
  await settle();
}
