// Start time, memory and CPU with a timer running and every window hidden, then the popover.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLaps } from '../../bench/stopwatch.mjs';
import * as desk from './desk.mjs';

const ROUNDS = 5;
const IDLE_SECONDS = 60;

const proc = (pid, name) => readFileSync(`/proc/${pid}/${name}`, 'utf8');
const sum = (pids, read) => pids.reduce((total, pid) => total + read(pid), 0);
// utime and stime, in hundredths of a second.
const cpu = (pid) =>
  sum(proc(pid, 'stat').split(') ')[1].split(' ').slice(11, 13), Number);
const kilobytes = (pid) =>
  Number(/^Pss:\s+(\d+)/m.exec(proc(pid, 'smaps_rollup'))[1]);

const laps = createLaps();
async function time(name, work) {
  const startedAt = performance.now();
  const result = await work();
  laps.add(`${name} (ms)`, performance.now() - startedAt);
  return result;
}

/** From the key to the window's coming or going. It goes once the write has committed. */
async function timePopover(name, text) {
  const press = (keys, hasActed) => () => {
    desk.run('xdotool', 'key', '--delay', '0', keys);
    return desk.until(hasActed);
  };
  const isOpen = () => desk.isShowing(desk.POPOVER);
  await time('Open the popover', press('ctrl+alt+s', isOpen));
  await sleep(400);
  desk.run('xdotool', 'type', text);
  await sleep(400);
  await time(
    name,
    press('Return', () => !isOpen()),
  );
  await sleep(400);
}

try {
  await desk.openDesk();
  let app;
  for (let round = 0; round < ROUNDS; round++) {
    if (app) await desk.kill(app);
    app = await time('Start to a working menu', desk.launch);
  }

  await desk.until(() => desk.activeWindow() === desk.MAIN_WINDOW);
  desk.run('xdotool', 'key', 'alt+F4');
  await desk.choose('New task…');
  await desk.typeInto(desk.POPOVER, 'Idle');
  await sleep(15_000);

  const pids = [
    app.pid,
    ...desk.run('pgrep', '-P', String(app.pid)).split('\n'),
  ];
  const before = sum(pids, cpu);
  await sleep(IDLE_SECONDS * 1000);
  const idle = {
    'Idle memory (MB, PSS)': Math.round(sum(pids, kilobytes) / 1024),
    'Idle CPU (% of a core)': (sum(pids, cpu) - before) / IDLE_SECONDS,
  };
  for (let round = 0; round < ROUNDS; round++) {
    await timePopover('Switch in the popover', `Task ${round}`);
    await timePopover('Save for later in it', `Thought ${round} at 5pm\t\t\t`);
  }
  console.table({ ...Object.fromEntries(laps.medians()), ...idle });
} finally {
  desk.closeDesk();
}
