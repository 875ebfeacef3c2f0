// Kills the desktop app during a burst of switches, 50 times, and checks that all it had shown was stored.
import assert from 'node:assert/strict';

import { assertSound } from '../../scripts/lib/soundness.mjs';
import * as desk from './desk.mjs';

const KILLS = 50;
const switchCount = () =>
  desk.query('SELECT count(*) AS count FROM switches')[0].count;
const resumeRow = () =>
  desk.until(() => desk.menu().find((label) => label.startsWith('Resume')));

try {
  await desk.openDesk();
  let app = await desk.launch();
  for (const [row, title] of [
    ['New task…', 'First'],
    ['Switch…', 'Second'],
  ]) {
    await desk.choose(row);
    await desk.typeInto(desk.POPOVER, title);
  }

  for (let round = 0; round < KILLS; round++) {
    let shown = switchCount();
    for (let left = 2 + (round % 6); left > 0; left--) {
      const row = await resumeRow();
      await desk.choose(row);
      if (left === 1) break;
      await desk.until(() => !desk.menu().includes(row));
      shown++;
    }
    // Somewhere within the last switch's write.
    await new Promise((resolve) => setTimeout(resolve, Math.random() * 15));
    await desk.kill(app);
    app = await desk.launch();
    assertSound(desk.query);
    assert.equal(desk.query('SELECT id FROM tasks').length, 2);
    assert.ok(switchCount() >= shown);
  }
  console.log(`${KILLS} kills, ${switchCount()} switches, nothing lost.`);
} finally {
  desk.closeDesk();
}
