import { fireEvent, screen } from '@testing-library/react-native';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time/durations';
import { createDevice } from '../support/device';
import {
  andSettle,
  button,
  FOCUS_FIELD,
  heading,
  openApp,
  pass,
  press,
  quit,
  start,
  submit,
  switchTo,
  timer,
  type,
} from '../support/screens';

let device;
beforeEach(async () => {
  device = await openApp();
  await start('Draft report');
});

test('Pause holds the time and Continue carries on from it', async () => {
  await pass(device, MINUTE);
  await press('Pause');
  await pass(device, HOUR);
  expect(timer()).toHaveTextContent('00:01:00');
  await press('Continue');
  await pass(device, 5 * SECOND);
  expect(timer()).toHaveTextContent('00:01:05');
});

test('the note shows in the tray, in the nudge and after resuming', async () => {
  await switchTo('Call', 'Next: the costs table');
  expect(button('Edit Draft report')).toHaveTextContent(
    /Next: the costs table/,
  );
  await pass(device, MINUTE);
  expect(device.reminders.sent[0].note).toBe('Next: the costs table');
  await press('Go back');
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(screen.getByText('Next: the costs table')).toBeOnTheScreen();
});

test('Cancel and the scrim change nothing', async () => {
  const before = device.dump();
  await press('Switch');
  await type('What came up?', 'Call');
  await type('Where did you leave off? (optional)', 'Page two');
  await andSettle(() =>
    fireEvent.press(
      screen.getByTestId('scrim', { includeHiddenElements: true }),
    ),
  );
  await press('Switch');
  expect(screen.getByLabelText('What came up?')).toHaveDisplayValue('Call');
  expect(screen.getByDisplayValue('Page two')).toBeOnTheScreen();
  await press('Cancel');
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(device.dump()).toEqual(before);
});

test.each([
  ['the row', () => press('Later')],
  [
    'the notification',
    () =>
      andSettle(() =>
        device.reminders.answer(device.reminders.sent[0].id, 'later'),
      ),
  ],
])('Later on %s clears both, for good', async (_, answer) => {
  await switchTo('Call');
  await pass(device, MINUTE);
  await answer();
  expect(device.reminders.shown.size).toBe(0);
  quit(device);
  await openApp(device);
  await pass(device, HOUR);
  expect(button('Resume Draft report')).toBeOnTheScreen();
  expect(device.reminders.sent).toHaveLength(1);
});

test('Done offers the latest parked task, and can be undone', async () => {
  await switchTo('Call');
  await pass(device, 30 * SECOND);
  await press('Done');
  expect(screen.getByText('Go back to this?')).toBeOnTheScreen();
  expect(screen.getByLabelText(FOCUS_FIELD).props.autoFocus).toBe(false);
  await press('Undo');
  expect(heading('Call')).toBeOnTheScreen();
  expect(timer()).toHaveTextContent('00:00:30');
  expect(device.task('Call').completedAt).toBeNull();
});

test('undoing Done after moving on parks the task', async () => {
  await switchTo('Call');
  await press('Done');
  await press('Go back');
  await press('Undo');
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(button('Resume Call')).toBeOnTheScreen();
});

test('Task edit renames, finishes and deletes', async () => {
  await press('Edit Draft report');
  await type('Title', 'Final report');
  await andSettle(() =>
    fireEvent.press(
      screen.getByTestId('scrim', { includeHiddenElements: true }),
    ),
  );
  await press('Save');
  await switchTo('Call');
  await press('Edit Final report');
  await press('Done Final report');
  expect(device.task('Final report').status).toBe('done');
  expect(device.pendingBodies()).toEqual([]);

  await press('Edit Call');
  await press('Delete');
  expect(screen.getByLabelText(FOCUS_FIELD)).toBeOnTheScreen();
  await press('Undo');
  expect(heading('Call')).toBeOnTheScreen();
});

test('"Still want this?" comes after 7 days, and again 7 days after Keep', async () => {
  await switchTo('Call');
  await press('Pause');
  await pass(device, 7 * DAY - SECOND);
  expect(screen.queryByText('Still want this?')).toBeNull();
  await pass(device, SECOND);
  await press('Keep');
  expect(screen.queryByText('Go back to this?')).toBeNull();
  await pass(device, 6 * DAY);
  expect(screen.queryByText('Still want this?')).toBeNull();
  await pass(device, DAY);
  await press('Let it go');
  expect(screen.queryByLabelText('Resume Draft report')).toBeNull();
  expect(button('Undo')).toBeOnTheScreen();
});

test('a failed switch leaves the data, the sheet and the typing', async () => {
  const before = device.dump();
  device.faults.failAll = true;
  await switchTo('Call', 'Page two');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('What came up?')).toHaveDisplayValue('Call');
  expect(device.dump()).toEqual(before);

  device.faults.failAll = false;
  await submit('What came up?');
  expect(button('Edit Draft report')).toHaveTextContent(/Page two/);
  expect(screen.queryByText("Couldn't save — try again")).toBeNull();
});

test('a failing reminder or haptic does not fail the switch', async () => {
  device.reminders.isBroken = true;
  device.services.lightTap.mockRejectedValue(new Error('no motor'));
  await switchTo('Call');
  expect(heading('Call')).toBeOnTheScreen();
  expect(button('Reminders are off')).toBeOnTheScreen();
});

test('a clock set back, or a new time zone, leaves the timer right', async () => {
  await pass(device, 10 * MINUTE);
  await andSettle(() => device.moveClock(-HOUR));
  await pass(device, SECOND);
  expect(timer()).toHaveTextContent('00:10:01');
  globalThis.setTimeZone('Asia/Tokyo');
  await pass(device, SECOND);
  expect(timer()).toHaveTextContent('00:10:02');
});

test('the second half of a double tap does not undo the first', async () => {
  const tap = (timestamp) => ({
    nativeEvent: { timestamp, pageX: 200, pageY: 400 },
  });
  await andSettle(() => fireEvent.press(button('Pause'), tap(1000)));
  await andSettle(() => fireEvent.press(button('Continue'), tap(1150)));
  expect(device.task('Draft report').status).toBe('paused');
  await andSettle(() => fireEvent.press(button('Continue'), tap(1600)));
  expect(device.task('Draft report').status).toBe('active');
});

test('permission is asked at the first switch, which does not wait for the answer', async () => {
  quit(device);
  device = createDevice();
  let allow;
  Object.assign(device.reminders, {
    permission: 'undetermined',
    answerWhenAsked: new Promise((resolve) => (allow = resolve)),
  });
  await openApp(device);
  await start('Draft report');
  expect(device.reminders.timesAsked).toBe(0);

  await switchTo('Call');
  expect(heading('Call')).toBeOnTheScreen();
  expect(screen.queryByText('Reminders are off')).toBeNull();
  await andSettle(() => allow('granted'));
  expect(device.pendingBodies()).toEqual(['Draft report']);
  expect(device.reminders.timesAsked).toBe(1);
});

test('a task parked for over a week is offered, but no longer nudged', async () => {
  await switchTo('Call');
  await press('Pause');
  await pass(device, 8 * DAY);
  await press('Stats');
  expect(screen.queryByText('Go back to this?')).toBeNull();
  await press('Focus');
  await press('Done');
  expect(screen.getByText('Go back to this?')).toBeOnTheScreen();
});

test('the Switch field asks the phone to select only a name left from before', async () => {
  const selects = () =>
    screen.getByLabelText('What came up?').props.selectTextOnFocus;
  await press('Switch');
  await type('What came up?', 'Call');
  expect(selects()).toBe(false);
  await andSettle(() =>
    fireEvent.press(
      screen.getByTestId('scrim', { includeHiddenElements: true }),
    ),
  );
  await press('Switch');
  expect(selects()).toBe(true);
  await type('What came up?', 'E');
  expect(selects()).toBe(false);
});
