import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time/durations';
import { launchedDevice, settle } from '../support/device';

let device;
beforeEach(async () => {
  device = await launchedDevice();
});

async function startEach(...titles) {
  for (const title of titles) {
    await device.act('start', title);
    await device.wait(SECOND);
  }
}

describe('the nudge', () => {
  test('is only for the latest parked task', async () => {
    await startEach('A', 'B', 'C');
    expect(device.pendingBodies()).toEqual(['B']);
  });

  test('follows a resume of any but the latest parked task', async () => {
    await startEach('A', 'B', 'C');
    await device.act('pickUp', device.task('A').id);
    expect(device.pendingBodies()).toEqual(['C']);
    expect(device.rows('sessions').map(({ endReason }) => endReason)).toEqual([
      'switch',
      'switch',
      'resume_other',
      null,
    ]);
  });

  test('outlasts the interrupting task, and resuming then writes no switch', async () => {
    await startEach('A', 'B');
    await device.act('finish', device.task('B').id);
    expect(device.pendingBodies()).toEqual(['A']);
    await device.act('pickUp', device.task('A').id);
    expect(device.pendingBodies()).toEqual([]);
    expect(device.rows('switches')).toHaveLength(1);
  });

  test.each(['finish', 'remove'])(
    'leaves the notification centre on %s, and Go back then changes nothing',
    async (action) => {
      await startEach('A', 'B');
      await device.wait(MINUTE);
      await device.act(action, device.task('A').id);
      expect(device.reminders.shown.size).toBe(0);
      const before = device.dump();
      await device.reminders.answer(device.reminders.sent[0].id, 'accept');
      expect(device.dump()).toEqual(before);
      expect(device.state().destination).toBe('Focus');
    },
  );

  test('is not sent late after a relaunch', async () => {
    await startEach('A', 'B');
    device.kill();
    device.reminders.pending.clear();
    await device.wait(HOUR);
    await device.launch();
    expect(device.pendingBodies()).toEqual([]);
  });

  test.each(['open', 'closed'])(
    'is not sent twice when the clock is set back with the app %s',
    async (app) => {
      await startEach('A', 'B');
      await device.wait(2 * MINUTE);
      await device.act('pause');
      jest.setSystemTime(Date.now() - HOUR);
      if (app === 'closed') await device.relaunch();
      await device.act('continueTimer');
      await device.wait(2 * HOUR);
      expect(device.reminders.sent).toHaveLength(1);
    },
  );

  test('does not come back with a restore once it has been replaced', async () => {
    await startEach('A', 'B', 'C');
    await device.act('remove', device.task('C').id);
    await device.act('saveCopy');
    device.offerFile(device.savedFile);
    await device.act('restoreCopy', await device.act('chooseCopy'));
    expect(device.pendingBodies()).toEqual([]);
  });

  test('goes back to the task parked last, after an undo or a clock set back', async () => {
    const tray = () =>
      device
        .state()
        .workspace.parked.map(({ title }) => title)
        .join();
    await startEach('A', 'B');
    await device.act('finish', device.task('B').id);
    await startEach('C');
    await device.act('undo');
    expect(tray()).toBe('B,A');
    jest.setSystemTime(Date.now() - HOUR);
    await device.relaunch();
    await startEach('D', 'E');
    expect(tray()).toBe('D,C,B,A');
  });

  test('two quick answers act once', async () => {
    await startEach('A', 'B');
    await device.wait(MINUTE);
    const [{ id }] = device.reminders.sent;
    await Promise.all([
      device.reminders.answer(id, 'accept'),
      device.reminders.answer(id, 'accept'),
    ]);
    expect(device.rows('switches')).toHaveLength(2);
  });
});

describe('due reminders', () => {
  test('ten edits and ten relaunches leave one, with the latest title and time', async () => {
    await device.add('Taxes', { inMs: HOUR });
    const { id } = device.task('Taxes');
    for (let round = 1; round <= 10; round++) {
      await device.act(
        'edit',
        id,
        round % 2
          ? { due: { inMs: round * HOUR } }
          : { title: `Taxes ${round}` },
      );
      await device.relaunch();
    }
    const pending = [...device.reminders.pending.values()];
    expect(pending).toMatchObject([
      { body: 'Taxes 10', fireAt: Date.now() + 9 * HOUR },
    ]);
    expect(device.task('Taxes 10').dueNotificationId).toBe(pending[0].id);
  });

  test('of 200, the soonest 60 are scheduled and topped up, and the nudge has room', async () => {
    for (let hour = 200; hour > 0; hour--)
      void device.runtime.actions.saveForLater(`Hour ${hour}`, {
        inMs: hour * HOUR,
      });
    await startEach('A', 'B');
    const hours = (from) =>
      Array.from({ length: 60 }, (_, index) => `Hour ${from + index}`);
    expect(device.pendingBodies()).toEqual(
      ['A', 'Open the app for 140 more reminders.', ...hours(1)].sort(),
    );

    await device.wait(10 * HOUR);
    jest.advanceTimersByTime(MINUTE);
    await settle();
    expect(device.pendingBodies()).toEqual(
      ['Open the app for 130 more reminders.', ...hours(11)].sort(),
    );
  });

  test('a kill during the undo toast leaves none', async () => {
    await device.add('Taxes', { inMs: DAY });
    await device.act('remove', device.task('Taxes').id);
    await device.relaunch();
    expect(device.pendingBodies()).toEqual([]);
  });

  test('a kill between the commit and the cancel is mended at launch', async () => {
    await device.add('Taxes', { inMs: DAY });
    device.kill();
    device.database.exec("UPDATE tasks SET status = 'deleted'");
    await device.launch();
    expect(device.pendingBodies()).toEqual([]);
  });

  test('are armed again at launch even if the system still lists them', async () => {
    await device.add('Taxes', { inMs: DAY });
    const scheduleDue = jest.spyOn(device.reminders, 'scheduleDue');
    await device.relaunch();
    await device.act('start', 'Something else');
    expect(scheduleDue).toHaveBeenCalledTimes(1);
  });

  test('Start now on the notification starts the task and clears it', async () => {
    await device.add('Taxes', { inMs: HOUR });
    await device.wait(HOUR);
    await device.reminders.answer(device.reminders.sent[0].id, 'accept');
    await settle();
    expect(device.task('Taxes')).toMatchObject({
      status: 'active',
      dueNotificationId: null,
    });
    expect(device.reminders.shown.size).toBe(0);
  });

  test('permission is never asked at launch', async () => {
    await device.add('Taxes', { inMs: DAY });
    device.reminders.permission = 'undetermined';
    await device.relaunch();
    expect(device.reminders.timesAsked).toBe(0);
  });
});

test('a copy from a device whose clock is fast does not silence the next nudge', async () => {
  const device = await launchedDevice();
  await device.act('start', 'Draft report');
  await device.act('start', 'Call');
  await device.act('saveCopy');
  device.offerFile(device.savedFile.replaceAll('T14:00', 'T14:08'));
  await device.act('restoreCopy', await device.act('chooseCopy'));
  await device.act('start', 'Doorbell');
  expect(device.pendingBodies()).toEqual(['Call']);
});
