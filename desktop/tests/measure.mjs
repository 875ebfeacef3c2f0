// Start time, then memory and CPU with a timer running and every window hidden.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import * as desk from './desk.mjs';

const LAUNCHES = 5;
const IDLE_SECONDS = 60;

const proc = (pid, name) => readFileSync(`/proc/${pid}/${name}`, 'utf8');
const sum = (pids, read) => pids.reduce((total, pid) => total + read(pid), 0);
// utime and stime, in hundredths of a second.
const cpu = (pid) =>
  sum(proc(pid, 'stat').split(') ')[1].split(' ').slice(11, 13), Number);
const kilobytes = (pid) =>
  Number(/^Pss:\s+(\d+)/m.exec(proc(pid, 'smaps_rollup'))[1]);

try {
  await desk.openDesk();
  const times = [];
  let app;
  for (let round = 0; round < LAUNCHES; round++) {
    if (app) await desk.kill(app);
    const startedAt = performance.now();
    app = await desk.launch();
    times.push(Math.round(performance.now() - startedAt));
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
  console.table({
    'Start to a working menu (ms)': times.sort((a, b) => a - b)[LAUNCHES >> 1],
    'Idle memory (MB, PSS)': Math.round(sum(pids, kilobytes) / 1024),
    'Idle CPU (% of a core)': (
      (sum(pids, cpu) - before) /
      IDLE_SECONDS
    ).toFixed(2),
  });
} finally {
  desk.closeDesk();
}
