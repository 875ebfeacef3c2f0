import { readFileSync } from 'node:fs';

import { expect, test } from './app.mjs';

test('a database of the first release opens whole in the browser', async ({
  app,
  page,
}) => {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('pool-label')))
    .not.toBeNull();
  await page.goto('/manifest.webmanifest');
  await expect(() =>
    page.evaluate(
      async (bytes) => {
        const [name] = JSON.parse(localStorage.getItem('pool-label'));
        const pool = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('expo-sqlite');
        const writer = await (
          await pool.getFileHandle(name)
        ).createWritable({ keepExistingData: true });
        await writer.truncate(4096);
        await writer.write({
          type: 'write',
          position: 4096,
          data: Uint8Array.from(bytes),
        });
        await writer.close();
        localStorage.clear();
      },
      [...readFileSync('__tests__/fixtures/version-1.db')],
    ),
  ).toPass();

  await page.goto('/');
  await app.isOn('Reply to landlord');
  await expect(app.timer).toHaveText('00:03:00');
  await expect(page.getByText('Next: the costs table')).toBeVisible();
  await app.tab('Backlog');
  await expect(app.button('Edit Book dentist')).toContainText('Tomorrow 9:36');
  await app.tab('Stats');
  await expect(page.getByLabel('Focus time: 36m')).toBeVisible();
});
