import { fireEvent, screen, within } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time/durations';
import {
  addForLater,
  andSettle,
  BACKLOG_FIELD,
  button,
  heading,
  openApp,
  pass,
  press,
  quit,
  start,
  submit,
  type,
} from '../support/screens';

// The list recycles its rows, so their order on screen is the index that each is given.
const indexOf = (node) => node.props.index ?? indexOf(node.parent);
const titles = () =>
  screen
    .queryAllByLabelText(/^Start now ./)
    .sort((a, b) => indexOf(a) - indexOf(b))
    .map(({ props }) => props.accessibilityLabel.slice(10));
const pick = (date) =>
  andSettle(() =>
    fireEvent(
      screen.getByLabelText('Due date and time'),
      'valueChange',
      {},
      date,
    ),
  );

let device;
beforeEach(async () => {
  device = await openApp();
  await start('Draft report');
  await press('Backlog');
});

test('dated tasks come first, soonest first, then the rest as they were added', async () => {
  for (const text of [
    'Water plants',
    'Taxes tomorrow',
    'Find a gift',
    'Call mum at 5',
  ])
    await addForLater(text);
  expect(titles()).toEqual([
    'Call mum',
    'Taxes',
    'Water plants',
    'Find a gift',
  ]);
  expect(screen.getByLabelText(BACKLOG_FIELD)).toHaveDisplayValue('');
});

test('removing the chip keeps the words in the title', async () => {
  await type(BACKLOG_FIELD, 'Call the bank tomorrow 3pm');
  expect(screen.getByText(/Tomorrow 15.00/)).toBeOnTheScreen();
  await press('Remove reminder');
  await press('Add');
  expect(device.task('Call the bank tomorrow 3pm').dueAt).toBeNull();
});

test('a relative time counts from the moment of saving', async () => {
  await type(BACKLOG_FIELD, 'Stretch');
  await press('In 15 min');
  await pass(device, 10 * MINUTE);
  await press('Add');
  expect(device.task('Stretch').dueAt).toBe(Date.now() + 15 * MINUTE);
});

test('of a chip and a typed time, the later choice wins', async () => {
  await type(BACKLOG_FIELD, 'x');
  await press('In 1 hour');
  await addForLater('Oven in 5 min');
  expect(device.task('Oven').dueAt).toBe(Date.now() + 5 * MINUTE);
});

test('quick chips offer only future times', async () => {
  await type(BACKLOG_FIELD, 'Stretch');
  expect(button('This evening')).toBeOnTheScreen();
  await pass(device, 4 * HOUR);
  expect(screen.queryByText('This evening')).toBeNull();
});

test('a past time is refused, and the draft kept', async () => {
  await type(BACKLOG_FIELD, 'Stretch');
  await press('Pick a time');
  await pick(new Date(2027, 0, 6, 13));
  await press('Add');
  expect(
    screen.getByText('That time has passed. Pick a later one.'),
  ).toBeOnTheScreen();
  expect(titles()).toEqual([]);
  await pick(new Date(2027, 0, 9, 13));
  await press('Add');
  expect(device.task('Stretch').dueAt).toBe(new Date(2027, 0, 9, 13).getTime());
});

test('a failed add gives the text and its time back', async () => {
  device.faults.failAll = true;
  await type(BACKLOG_FIELD, 'x');
  await press('In 1 hour');
  await addForLater('Stretch');
  expect(screen.getByLabelText(BACKLOG_FIELD)).toHaveDisplayValue('Stretch');
  device.faults.failAll = false;
  await submit(BACKLOG_FIELD);
  expect(device.task('Stretch').dueAt).toBe(Date.now() + HOUR);
});

test('labels stay true at midnight and as the time passes', async () => {
  await addForLater('Taxes tomorrow');
  expect(button('Edit Taxes')).toHaveTextContent(/Tomorrow 0?9.00/);
  await pass(device, 10 * HOUR);
  expect(button('Edit Taxes')).toHaveTextContent(/Today 0?9.00/);
  await pass(device, 9 * HOUR);
  expect(button('Edit Taxes')).toHaveTextContent(/Was due 0?9.00/);
});

test('Start now parks the current task, counts as a switch and lands on Focus', async () => {
  await addForLater('Taxes tomorrow');
  await press('Start now Taxes');
  expect(heading('Taxes')).toBeOnTheScreen();
  expect(device.rows('switches')).toHaveLength(1);
  expect(device.pendingBodies()).toEqual(['Draft report']);
});

test('several quick deletes can all be undone, reminders included', async () => {
  for (const title of ['A', 'B', 'C'])
    await addForLater(`Task ${title}1 tomorrow`);
  for (const title of titles()) await press(`Delete ${title}`);
  expect(device.pendingBodies()).toEqual([]);
  for (let undone = 0; undone < 3; undone++) {
    await andSettle(() => jest.advanceTimersByTime(4000));
    await press('Undo');
  }
  expect(device.pendingBodies()).toEqual(['Task A1', 'Task B1', 'Task C1']);
});

test('Task edit sets, keeps and clears the due time', async () => {
  await addForLater('Taxes');
  await press('Edit Taxes');
  await press('In 1 hour');
  await press('Save');
  const { dueAt } = device.task('Taxes');
  await pass(device, 2 * HOUR);

  await press('Edit Taxes');
  await type('Title', 'Tax return');
  await press('Save');
  expect(device.task('Tax return').dueAt).toBe(dueAt);

  await press('Edit Tax return');
  await press('Remove reminder');
  await press('Save');
  expect(device.task('Tax return').dueAt).toBeNull();
  expect(await device.reminders.heldIds()).toEqual([]);
});

test('the Switch sheet saves for later, and picks from the backlog', async () => {
  await press('Focus');
  await press('Switch');
  await type('What came up?', 'Buy milk');
  await press('Save for later instead');
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(device.rows('switches')).toEqual([]);

  await press('Switch');
  await press('Buy milk, backlog');
  expect(heading('Buy milk')).toBeOnTheScreen();
  expect(device.task('Buy milk').source).toBe('backlog');
});

test('the prompt shows on any tab with notifications denied, and can put a task off', async () => {
  device.reminders.permission = 'denied';
  await addForLater('Stretch in 20m');
  await press('Stats');
  await pass(device, 20 * MINUTE);
  await press('In 15 min');
  expect(screen.queryByText(/^Ready for this/)).toBeNull();
  await pass(device, 15 * MINUTE);
  await press('Start now');
  expect(heading('Stretch')).toBeOnTheScreen();
});

test('two due in the same minute are prompted in turn', async () => {
  await addForLater('Stretch in 20m');
  await addForLater('Drink water in 20m');
  await press('Stats');
  await pass(device, 20 * MINUTE);
  expect(device.reminders.sent).toHaveLength(2);
  expect(screen.getByText('Stretch')).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.getByText('Drink water')).toBeOnTheScreen();
  await press('Dismiss');
  expect(device.reminders.shown.size).toBe(0);
});

test('a time that passed while the app was closed is asked until it is answered', async () => {
  await addForLater('Stretch in 20m');
  quit(device);
  await device.wait(2 * HOUR);
  await openApp(device);
  expect(screen.getByText(/^Ready for this/)).toBeOnTheScreen();
  quit(device);
  await openApp(device);
  await press('Dismiss');
  quit(device);
  await openApp(device);
  expect(screen.queryByText(/^Ready for this/)).toBeNull();
});

test('tapping the notification opens the backlog at that task, and switches nothing', async () => {
  await addForLater('Stretch in 20m');
  quit(device);
  await device.wait(HOUR);
  await device.reminders.answer(device.reminders.sent[0].id, 'open');
  await openApp(device);
  expect(within(button('Edit Stretch')).getByText(/Was due/)).toBeOnTheScreen();
  expect(device.state().highlighted).toEqual({
    taskId: device.task('Stretch').id,
  });
  expect(device.task('Draft report').status).toBe('active');
});
