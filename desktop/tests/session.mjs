// Runs Node on a screen and message bus of its own, with a throwaway home. Linux only.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const home = mkdtempSync(join(tmpdir(), 'timer-desktop-'));
cpSync(
  new URL('panel.xml', import.meta.url),
  join(home, '.config/xfce4/xfconf/xfce-perchannel-xml/xfce4-panel.xml'),
);

const { status } = spawnSync(
  'xvfb-run',
  [
    '--auto-servernum',
    '--server-args=-screen 0 1280x900x24',
    'dbus-run-session',
    '--',
    process.execPath,
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      HOME: home,
      TEST_HOME: home,
      XDG_CONFIG_HOME: join(home, '.config'),
      XDG_DATA_HOME: join(home, 'data'),
      XDG_CACHE_HOME: join(home, 'cache'),
      XDG_RUNTIME_DIR: home,
      GDK_BACKEND: 'x11',
      NO_AT_BRIDGE: '1',
      GIO_USE_VFS: 'local',
    },
  },
);
// WebKit's processes write their caches as they go, a little after the app.
await sleep(2000);
await rm(home, { recursive: true, force: true, maxRetries: 5 }).catch(() =>
  console.warn(`Could not remove ${home}`),
);
process.exit(status ?? 1);
