import { fireEvent, screen, within } from '@testing-library/react-native';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time/durations';
import {
  addForLater,
  andSettle,
  button,
  heading,
  openApp,
  pass,
  press,
  quit,
  start,
  switchTo,
  timer,
  type,
} from '../support/screens';

const shows = (words) => screen.queryByText(words) !== null;
const question = () => screen.getByLabelText('Question');
const answer = (name) =>
  andSettle(() =>
    fireEvent.press(within(question()).getByRole('button', { name })),
  );

let device;
beforeEach(async () => {
  device = await openApp();
  await start('Draft report');
});

async function queue(...texts) {
  await press('Backlog');
  for (const text of texts) await addForLater(text);
  await press('Focus');
}
async function restart(ms = 0) {
  quit(device);
  await device.wait(ms);
  await openApp(device);
}

test('a reminder that came behind the Switch sheet is still asked after a restart', async () => {
  await queue('Take meds in 20m');
  expect(screen.getByTestId('next-reminder')).toHaveTextContent(
    /Next: Take meds, 14.20/,
  );
  await press('Switch');
  await pass(device, 20 * MINUTE);
  await restart();
  expect(question()).toHaveTextContent(/Ready for this\? · 14.20Take meds/);
  expect(screen.queryByTestId('next-reminder')).toBeNull();
});

test('of three missed, the latest is first, with its time, and the tab counts them', async () => {
  await queue('Bins in 10m', 'Post in 20m', 'Team call in 30m');
  await restart(HOUR);
  expect(question()).toHaveTextContent(/14.30Team call1 of 3/);
  expect(screen.getByTestId('unanswered')).toHaveTextContent('3');
  await press(/^1 of 3/);
  await answer('Dismiss');
  expect(question()).toHaveTextContent(/Bins2 of 2/);
  expect(screen.getByTestId('unanswered')).toHaveTextContent('2');
});

test('a task started before its time says so, and gets its reminder back when parked', async () => {
  await queue('Send invoice at 18:00');
  await switchTo('Send invoice');
  expect(shows(/No reminder while you’re on it.*18.00/)).toBe(true);
  await switchTo('Call');
  expect(button('Edit Send invoice')).toHaveTextContent(/Today 18.00/);
  await press('Pause');
  await pass(device, 4 * HOUR);
  expect(device.reminders.sent.at(-1)).toMatchObject({
    kind: 'due',
    body: 'Send invoice',
  });
  await answer('Start now');
  expect(heading('Send invoice')).toBeOnTheScreen();
});

test.each([
  ['its question', () => answer('Done Take meds')],
  [
    'its notification',
    () =>
      andSettle(() =>
        device.reminders.answer(device.reminders.sent[0].id, 'done'),
      ),
  ],
  ['its row', () => answer('Dismiss').then(() => press('Done Take meds'))],
  [
    'Task edit',
    () => press('Edit Take meds').then(() => press('Done Take meds')),
  ],
])(
  'a tick on %s finishes it, can be undone, and leaves the running task and the averages alone',
  async (_, tick) => {
    await queue('Take meds in 20m');
    await pass(device, 20 * MINUTE);
    await press('Backlog');
    await tick();
    await press('Stats');
    for (const card of [
      'Tasks completed: 1',
      'Interruptions: 0',
      'Average duration: —',
      'Completion rate: 0%',
    ])
      expect(screen.getByLabelText(card)).toBeOnTheScreen();
    expect(button(/^Take meds, ticked off at 14.20/)).toBeOnTheScreen();
    await press('Undo');
    expect([
      device.task('Take meds').status,
      device.task('Draft report').status,
    ]).toEqual(['backlog', 'active']);
  },
);

test('"Remind me…" answers the nudge, and asks again after the call', async () => {
  await switchTo('Call');
  await pass(device, MINUTE);
  await press('Remind me…');
  await press('In 45 min');
  expect([shows('Go back to this?'), device.reminders.shown.size]).toEqual([
    false,
    0,
  ]);
  expect(button('Edit Draft report')).toHaveTextContent(/Today 14.46/);
  await pass(device, 45 * MINUTE);
  expect(question()).toHaveTextContent(/Ready for this.*Draft report/);
});

test('Later on the offer ends the nudge, however early', async () => {
  await switchTo('Call');
  await press('Done');
  await press('Later');
  await pass(device, 5 * MINUTE);
  expect([shows('Go back to this?'), device.reminders.sent]).toEqual([
    false,
    [],
  ]);
});

test('going back brings no nudge, even when another task was parked since', async () => {
  await switchTo('B');
  await press('Done');
  await start('C');
  await andSettle(() => device.wait(SECOND));
  await press('Undo');
  await press('Resume Draft report');
  expect(device.pendingBodies()).toEqual([]);
});

test('starting something after a night’s pause is no interruption', async () => {
  await press('Pause');
  await restart(16 * HOUR);
  await switchTo('Mail');
  expect([device.rows('switches'), device.pendingBodies()]).toEqual([[], []]);
  expect(button('Resume Draft report')).toBeOnTheScreen();
});

describe('a task with two hours, parked for a week', () => {
  beforeEach(async () => {
    await pass(device, 2 * HOUR);
    await switchTo('Call', 'Page two');
    await press('Pause');
    await restart(7 * DAY);
  });

  test('let go, keeps its hours in Stats and can be reopened', async () => {
    await press('Let it go');
    await restart();
    expect(shows('Draft report')).toBe(false);
    await press('Stats');
    for (let day = 0; day < 7; day++) await press('Previous day');
    await press(/^Draft report, 2h/);
    await press('Reopen');
    await press('All time');
    expect(screen.getByLabelText('Focus time: 2h')).toBeOnTheScreen();
    await press('Focus');
    expect(button('Resume Draft report')).toBeOnTheScreen();
  });

  test('moved to the backlog, carries on from its time and note', async () => {
    await press('Move to backlog');
    await press('Backlog');
    await press('Start now Draft report');
    expect(timer()).toHaveTextContent('02:00:00');
    expect(shows('Page two')).toBe(true);
  });
});

test('the backlog says when a reminder will not come, and one tap cures it', async () => {
  await andSettle(() => device.act('setToggle', 'dueRemindersOn', false));
  await press('Backlog');
  await addForLater('Taxes tomorrow');
  expect([shows('With a reminder'), shows(/Due reminders are off/)]).toEqual([
    false,
    true,
  ]);
  await press('Turn on');
  expect(device.pendingBodies()).toEqual(['Taxes']);

  device.reminders.permission = 'denied';
  await andSettle(() => globalThis.setAppState('active'));
  expect(shows(/Notifications aren’t allowed/)).toBe(true);
  await press('Allow');
  expect(device.reminders.openSystemSettings).toHaveBeenCalled();
});

test.each([
  [4 * MINUTE, 'Page two'],
  [2 * HOUR, null],
])('parked again after %d ms, the note is %s', async (ms, note) => {
  await switchTo('Call', 'Page two');
  await press('Resume Draft report');
  await pass(device, ms);
  await switchTo('Mail');
  expect(device.task('Draft report').note).toBe(note);
});

test('64 reminders at one minute are each accounted for', async () => {
  await andSettle(async () => {
    for (let count = 0; count < 64; count++)
      await device.runtime.actions.saveForLater(`Task ${count}`, {
        inMs: HOUR,
      });
  });
  await restart(HOUR);
  expect(device.reminders.shown.size).toBe(61);
  expect(device.reminders.sent.at(-1).body).toBe(
    'Open the app for 4 more reminders.',
  );
  expect(question()).toHaveTextContent(/1 of 64/);
});

test('neither the picker nor a notification’s click disturbs an edit', async () => {
  await queue('Taxes in 20m');
  await pass(device, HOUR);
  const { dueAt } = device.task('Taxes');
  await press('Backlog');
  await press('Edit Taxes');
  await press('Pick a time');
  await type('Title', 'Tax return');
  await andSettle(() =>
    device.reminders.answer(device.reminders.sent[0].id, 'open'),
  );
  await press('Save');
  expect(device.task('Tax return').dueAt).toBe(dueAt);
});

test('Task edit changes a parked task’s note and gives it a reminder', async () => {
  await switchTo('Call', 'Page two');
  await press('Edit Draft report');
  await type('Where did you leave off? (optional)', 'Page three');
  await press('In 1 hour');
  await press('Save');
  expect([...device.reminders.pending.values()]).toMatchObject([
    { kind: 'due', note: 'Page three' },
  ]);
});
