import * as fc from 'fast-check';

import { readWorkspace } from '../../src/db/reads';
import { idOf } from '../../src/domain/model/records';
import { questionsAt } from '../../src/domain/questions/questions';
import { dayStart } from '../../src/domain/time/calendar';
import { DAY, HOUR, MINUTE } from '../../src/domain/time/durations';
import { launchedDevice } from '../support/device';
import { MISHAPS, perform, randomUse, USER_STEPS } from '../support/randomUse';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const byId = (list) => [...list].sort((a, b) => a.id.localeCompare(b.id));

function forRandomUse(steps, numRuns, check) {
  const property = fc.asyncProperty(randomUse(steps), async (use) => {
    const device = await launchedDevice();
    try {
      await check(device, use);
    } finally {
      device.kill();
      device.database.close();
    }
  });
  return fc.assert(property, { seed: 20270106, numRuns });
}

/** Worked out from the stored rows alone, without the app's rules. */
const waiting = (tasks) =>
  tasks.filter(
    ({ status, letGoAt }) => /backlog|parked/.test(status) && !letGoAt,
  );

function rightReminders({ tasks, switches, settings: [settings] }, permission) {
  if (permission !== 'granted') return [];
  const last = [...switches].sort((a, b) => a.at - b.at).at(-1);
  const parked = waiting(tasks).find(
    ({ id, status }) => id === last?.fromTaskId && status === 'parked',
  );
  const nudges =
    parked && !last.returnedAt && !last.nudgeDismissed && !last.nudgeNotified
      ? [[last.at + MINUTE, parked.title]]
      : [];
  const due = waiting(tasks)
    .filter(
      ({ dueAt, dueAnsweredAt, dueNotified }) =>
        dueAnsweredAt < dueAt && !dueNotified,
    )
    .map(({ dueAt, title }) => [dueAt, title]);
  return [
    ...(settings?.returnRemindersOn === 0 ? [] : nudges),
    ...(settings?.dueRemindersOn === 0 ? [] : due),
  ]
    .filter(([at]) => at > Date.now())
    .sort();
}

test('actions, clock jumps, relaunches and failed writes keep every promise', () =>
  forRandomUse([...USER_STEPS, ...MISHAPS], 120, async (device, use) => {
    let [earlier, counted] = [[], 0];
    const notified = new Map();
    for (const step of use) {
      // A fault is aimed at the next write, and not at a launch or these checks.
      if (/relaunch|moveClock/.test(step[0])) device.failStatement(0);
      await perform(device, step);
      if (step[0] === 'failStatement') continue;
      device.failStatement(0);

      const stored = device.dump();
      const { tasks, sessions } = stored;
      const withStatus = (...statuses) =>
        tasks.filter(({ status }) => statuses.includes(status));
      expect(withStatus('active', 'paused').length).toBeLessThanOrEqual(1);
      expect(
        sessions
          .filter(({ endedAt }) => endedAt === null)
          .map(({ taskId }) => taskId),
      ).toEqual(withStatus('active').map(({ id }) => id));

      for (const task of tasks) {
        const closed = sessions.filter(
          ({ taskId, endedAt }) => taskId === task.id && endedAt !== null,
        );
        expect(task.accumulatedMs).toBe(
          sum(closed.map(({ startedAt, endedAt }) => endedAt - startedAt)),
        );
      }
      let free = -Infinity;
      const spans = sessions.map(({ startedAt, endedAt }) => [
        startedAt,
        endedAt ?? Date.now(),
      ]);
      for (const [from, to] of spans.sort(
        (a, b) => a[0] - b[0] || a[1] - b[1],
      )) {
        expect([free <= from, from <= to, to <= Date.now()]).toEqual([
          true,
          true,
          true,
        ]);
        free = to;
      }
      // Only the user, or a clock proved wrong, takes time away.
      if (!/fixSession|undo|moveClock/.test(step[0]))
        earlier.forEach(({ id, accumulatedMs }, index) => {
          expect(tasks[index].id).toBe(id);
          expect(tasks[index].accumulatedMs).toBeGreaterThanOrEqual(
            accumulatedMs,
          );
        });
      earlier = tasks;
      expect((await device.act('readStats', 'allTime')).focusMs).toBe(
        sum(
          sessions
            .filter(
              ({ taskId }) =>
                tasks.find(({ id }) => id === taskId).status !== 'deleted',
            )
            .map(
              ({ startedAt, endedAt }) => (endedAt ?? Date.now()) - startedAt,
            ),
        ),
      );

      const unordered = (workspace) => ({
        ...workspace,
        parked: byId(workspace.parked),
        backlog: byId(workspace.backlog),
        doubtful: workspace.doubtful
          .filter(({ session }) => session.endedAt > Date.now() - 7 * DAY)
          .sort((a, b) => a.session.id.localeCompare(b.session.id)),
      });
      expect(unordered(device.state().workspace)).toEqual(
        unordered(await readWorkspace(device.sql, Date.now())),
      );

      const pending = [...device.reminders.pending.values()].map(
        ({ fireAt, body }) => [fireAt, body],
      );
      expect(pending.sort()).toEqual(
        rightReminders(stored, device.reminders.permission),
      );

      const asked = questionsAt(device.state().workspace, Date.now()).filter(
        ({ kind }) => kind === 'due',
      );
      const owed = waiting(tasks).filter(
        ({ dueAt, dueAnsweredAt }) =>
          dueAnsweredAt < dueAt && dueAt <= Date.now(),
      );
      expect(byId(asked.map(({ task }) => task)).map(idOf)).toEqual(
        stored.settings[0]?.dueRemindersOn === 0 ? [] : byId(owed).map(idOf),
      );

      // A due time comes again only if the clock has since gone back over it, which shows that it had not really come.
      for (const [id, { kind, fireAt }] of notified)
        if (kind === 'due' && fireAt > Date.now()) notified.delete(id);
      for (const notification of device.reminders.sent.slice(counted)) {
        expect(notified.has(notification.id)).toBe(false);
        notified.set(notification.id, notification);
      }
      counted = device.reminders.sent.length;
    }
  }));

describe.each([
  ['Europe/London', '2027-03-27T20:00Z'],
  ['America/New_York', '2027-11-06T22:00Z'],
  ['America/Santiago', '2027-09-04T20:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T08:00Z'],
  ['Pacific/Kiritimati', '2027-01-06T05:00Z'],
  ['Pacific/Pago_Pago', '2027-01-06T05:00Z'],
])('in %s from %s', (zone, from) => {
  test('statistics match a count made minute by minute', () => {
    globalThis.setTimeZone(zone);
    return forRandomUse(USER_STEPS, 12, async (device, use) => {
      await device.moveClock(new Date(from) - Date.now(), 'closed');
      for (const step of use) await perform(device, step);

      const dayOf = (at) => new Date(at).toDateString();
      const tasks = device
        .rows('tasks')
        .filter(({ status }) => status !== 'deleted');
      const counts = (taskId) => tasks.some(({ id }) => id === taskId);
      const minutes = [];
      for (const { taskId, startedAt, endedAt } of device.rows('sessions')) {
        for (
          let at = startedAt;
          counts(taskId) && at < (endedAt ?? Date.now());
          at += MINUTE
        )
          minutes.push(dayOf(at));
      }
      const focusOn = (at) =>
        minutes.filter((day) => day === dayOf(at)).length * MINUTE;

      for (const day of [dayStart(Date.now()), dayStart(Date.now(), -1)])
        expect(
          sum((await device.act('readDay', day)).map(({ ms }) => ms)),
        ).toBe(focusOn(day));

      for (const period of ['today', 'allTime']) {
        const isIn = (at) =>
          at !== null &&
          (period === 'allTime' || dayOf(at) === dayOf(Date.now()));
        const done = tasks.filter(({ completedAt }) => isIn(completedAt));
        const started = tasks.filter(({ firstStartedAt }) =>
          isIn(firstStartedAt),
        );
        const timed = done.filter(
          ({ firstStartedAt }) => firstStartedAt !== null,
        );
        const stats = await device.act('readStats', period);
        expect(stats).toMatchObject({
          focusMs:
            period === 'today' ? focusOn(Date.now()) : minutes.length * MINUTE,
          completed: done.length,
          interruptions: device
            .rows('switches')
            .filter(
              (row) =>
                isIn(row.at) && counts(row.fromTaskId) && counts(row.toTaskId),
            ).length,
          averageMs: timed.length
            ? Math.floor(
                sum(done.map((task) => task.accumulatedMs)) / timed.length,
              )
            : null,
          completionPercent: started.length
            ? Math.min(100, Math.floor((100 * timed.length) / started.length))
            : null,
        });
        if (period === 'today')
          expect(stats.chart.at(-1).ms).toBe(stats.focusMs);
        else
          expect(stats.chart.map(({ ms }) => ms)).toEqual(
            stats.chart.map(({ at }) => focusOn(at)),
          );
        if (period === 'allTime')
          expect(new Set(stats.chart.map(({ at }) => dayOf(at))).size).toBe(30);
      }
    });
  });
});

test('undoing a fix puts back every record', () =>
  forRandomUse(USER_STEPS, 60, async (device, use) => {
    const times = () =>
      ['tasks', 'sessions', 'switches'].map((table) =>
        byId(device.rows(table)).map(
          ({ nudgeNotified, returnNotificationId, ...row }) => row,
        ),
      );
    for (const step of use) {
      const [before, { undoables }] = [times(), device.state()];
      await perform(device, step);
      if (
        step[0] !== 'fixSession' ||
        device.state().undoables.length <= undoables.length
      )
        continue;
      await device.act('undo');
      expect(times()).toEqual(before);
      await perform(device, step);
    }
  }));

test('a clock that is wrong for a while leaves the records of one that never was', () => {
  const steps = USER_STEPS.filter(({ name }) =>
    /^(start|pickUp|finish|pause|continueTimer|add|wait)$/.test(name),
  );
  const wrongBy = fc.constantFrom(
    -3 * DAY,
    -HOUR,
    -MINUTE,
    MINUTE,
    HOUR,
    3 * DAY,
  );
  const place = fc.constantFrom('open', 'closed');
  const start = Date.now();

  async function recordsAfter(use) {
    jest.setSystemTime(start);
    const device = await launchedDevice();
    for (const step of use) await perform(device, step);
    device.kill();
    return {
      tasks: device
        .rows('tasks')
        .map(({ title, status, accumulatedMs, dueAt, completedAt }) => [
          title,
          status,
          accumulatedMs,
          dueAt,
          completedAt,
        ]),
      sessions: device
        .rows('sessions')
        .map(({ startedAt, endedAt }) => [startedAt, endedAt]),
      switches: device.rows('switches').map(({ at }) => at),
    };
  }

  return fc.assert(
    fc.asyncProperty(
      randomUse(steps),
      wrongBy,
      place,
      place,
      async (use, ms, goes, comes) => {
        // The app notes the time as it runs, and a minute passes between one thing and the next.
        const minute = [
          ['wait', MINUTE],
          ['moveClock', 0],
        ];
        const [before, during] = [use.slice(0, 10), use.slice(10, 14)].map(
          (part) => part.flatMap((step) => [step, ...minute]),
        );
        const [first, last] = [
          [['start', 'Last'], ...minute],
          [['start', 'Again'], ...minute],
        ];
        expect(
          await recordsAfter([
            ...before,
            ...first,
            ['moveClock', ms, goes],
            ...minute,
            ...during,
            ...last,
            ['moveClock', -ms, comes],
          ]),
        ).toEqual(
          await recordsAfter([
            ...before,
            ...first,
            ...minute,
            ...during,
            ...last,
          ]),
        );
      },
    ),
    { seed: 20270106, numRuns: 60 },
  );
});

test('save, then restore, loses nothing', () =>
  forRandomUse(USER_STEPS, 40, async (device, use) => {
    for (const step of use) await perform(device, step);
    await device.act('saveCopy');
    await device.act('pause');
    const { tasks, sessions, switches } = device.dump();
    const isKept = (id) =>
      tasks.some((task) => task.id === id && task.status !== 'deleted');

    const other = await launchedDevice();
    other.offerFile(device.savedFile);
    await other.act('restoreCopy', await other.act('chooseCopy'));
    other.kill();

    const withoutId = ({ returnNotificationId, dueNotificationId, ...row }) =>
      row;
    expect(other.rows('tasks').map(withoutId)).toEqual(
      tasks.filter(({ id }) => isKept(id)).map(withoutId),
    );
    expect(other.rows('sessions')).toEqual(
      sessions.filter(({ taskId }) => isKept(taskId)),
    );
    expect(other.rows('switches').map(withoutId)).toEqual(
      switches
        .filter((row) => isKept(row.fromTaskId) && isKept(row.toTaskId))
        .map(withoutId),
    );
    expect(other.state().workspace.settings).toEqual(
      device.state().workspace.settings,
    );
  }));
