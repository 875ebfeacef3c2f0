import { screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time/durations';
import { launchedDevice } from '../support/device';
import {
  andSettle,
  button,
  FOCUS_FIELD,
  heading,
  openApp,
  press,
  quit,
  start,
  submit,
  switchTo,
  timer,
  type,
} from '../support/screens';

const offered = () =>
  screen
    .queryAllByLabelText(/, (parked|backlog|done|Today)/)
    .map(({ props }) => props.accessibilityLabel);

async function openWithHistory() {
  const device = await launchedDevice();
  for (const title of [
    'Read <b>100%</b>',
    'Résumé edits',
    'Résumé edits',
    'Draft report',
    'Call',
  ]) {
    await device.act('start', title);
    await device.wait(MINUTE);
    if (title !== 'Draft report')
      await device.act('finish', device.task(title).id);
  }
  await device.add('Renew passport', { inMs: HOUR });
  device.kill();
  return openApp(device);
}

test('a fresh install shows only the field, focused', async () => {
  await openApp();
  expect(screen.getByLabelText(FOCUS_FIELD).props.autoFocus).toBe(true);
  expect(offered()).toEqual([]);
});

test('the return key starts the text as autocorrect last left it', async () => {
  await openApp();
  await type(FOCUS_FIELD, 'Draft reprot');
  await submit(FOCUS_FIELD, 'Draft report');
  expect(heading('Draft report')).toBeOnTheScreen();
});

test('too long is explained and never cut', async () => {
  const device = await openApp();
  await type(FOCUS_FIELD, '😀'.repeat(100));
  expect(screen.getByText('100/120')).toBeOnTheScreen();
  await type(FOCUS_FIELD, '😀'.repeat(123));
  await submit(FOCUS_FIELD);
  expect(screen.getByText("That's 3 characters too long.")).toBeOnTheScreen();
  expect(button('Start')).toBeDisabled();
  expect(screen.getByLabelText(FOCUS_FIELD)).toHaveDisplayValue(
    '😀'.repeat(123),
  );
  await start('😀'.repeat(120));
  expect(device.rows('tasks')).toMatchObject([{ title: '😀'.repeat(120) }]);
});

test('a half-typed name survives a change of tab, a relaunch and a failed save', async () => {
  const device = await openApp();
  await type(FOCUS_FIELD, 'Draft rep');
  await press('Stats');
  await press('Focus');
  quit(device);
  await openApp(device);
  device.faults.failAll = true;
  await press('Start');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText(FOCUS_FIELD)).toHaveDisplayValue('Draft rep');
});

test('suggestions are parked, then backlog, then finished by use', async () => {
  await openWithHistory();
  await type(FOCUS_FIELD, 'RE');
  expect(offered()).toEqual([
    'Draft report, parked · 1m',
    expect.stringMatching(/^Renew passport, Today 15.05/),
    'Résumé edits, done today',
    'Read <b>100%</b>, done today',
  ]);
  await type(FOCUS_FIELD, '%');
  expect(offered()).toEqual([]);
});

test.each([
  ['Draft report, parked · 1m', '00:01:00', 0],
  [/^Renew passport, Today 15/, '00:00:00', 0],
  ['Résumé edits, done today', '00:00:00', 1],
])('choosing "%s" starts it', async (option, clock, newTasks) => {
  const device = await openWithHistory();
  const count = device.rows('tasks').length;
  await type(FOCUS_FIELD, 're');
  await press(option);
  expect(heading(String(option).match(/\p{L}[^,]*/u)[0])).toBeOnTheScreen();
  expect(timer()).toHaveTextContent(clock);
  expect(device.rows('tasks')).toHaveLength(count + newTasks);
});

test('the whole name of a parked task picks it up, and says so first', async () => {
  await openWithHistory();
  await type(FOCUS_FIELD, ' draft  REPORT ');
  expect(screen.getByText(/picks up your parked task/)).toBeOnTheScreen();
  await submit(FOCUS_FIELD);
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(timer()).toHaveTextContent('00:01:00');
});

test("switching to the current task's own name parks nothing", async () => {
  const device = await openApp();
  await start('Draft report');
  await switchTo('draft report');
  expect(heading('Draft report')).toBeOnTheScreen();
  expect(device.rows('switches')).toEqual([]);
});

test('with nothing parked, three next things are one tap away', async () => {
  const device = await openWithHistory();
  expect(offered()).toEqual([]);
  await press('Edit Draft report');
  await press('Delete');
  expect(offered()).toEqual([
    expect.stringMatching(/^Renew passport, Today 15.05/),
    'Call, done today',
    'Résumé edits, done today',
  ]);
  await press('Call, done today');
  expect(device.task('Call').status).toBe('active');
});

test('backlog tasks of one name are offered once, by the soonest', async () => {
  const device = await openApp();
  await andSettle(async () => {
    for (const hours of [3, 1, 2, 4])
      await device.add('Stretch', { inMs: hours * HOUR });
    await device.add('Study', { inMs: 5 * HOUR });
  });
  expect(offered()).toEqual([
    expect.stringMatching(/^Stretch, Today 15.00/),
    expect.stringMatching(/^Study/),
  ]);
  await type(FOCUS_FIELD, 'st');
  expect(offered()).toEqual([
    expect.stringMatching(/^Stretch, Today 15.00/),
    expect.stringMatching(/^Study, Today/),
  ]);
  await start('Draft report');
  await press('Switch');
  expect(offered()).toHaveLength(2);
});

test('a finish that was undone is not suggested', async () => {
  await openApp();
  await start('Mistake');
  await press('Done');
  expect(offered()).toEqual(['Mistake, done today']);
  await press('Undo');
  await press('Edit Mistake');
  await press('Delete');
  expect(offered()).toEqual([]);
});
