// Type-checks and lints the Rust for macOS and Windows, from Linux and with neither SDK. It links and runs nothing.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

const TARGETS = ['aarch64-apple-darwin', 'x86_64-pc-windows-gnu'];
// Apart from the app's own build, so that neither waits for the other's lock.
const OUTPUT = resolve('desktop/target/cross');
const EMPTY = resolve(OUTPUT, 'empty');

const env = {
  ...process.env,
  CARGO_TARGET_DIR: OUTPUT,
  // Stops build scripts compiling Objective-C.
  DOCS_RS: '1',
  // Stops the bundled SQLite compiling.
  LIBSQLITE3_SYS_USE_PKG_CONFIG: '1',
  SQLITE3_LIB_DIR: EMPTY,
  SQLITE3_INCLUDE_DIR: EMPTY,
  // For the Windows icon and manifest.
  RC: 'llvm-rc',
  CC_x86_64_pc_windows_gnu: 'gcc',
  // The page need not be built.
  TAURI_CONFIG: JSON.stringify({ build: { frontendDist: EMPTY } }),
};

const run = (command, ...args) =>
  execFileSync(command, args, { cwd: 'desktop', env, stdio: 'inherit' });

mkdirSync(EMPTY, { recursive: true });
run('rustup', 'target', 'add', ...TARGETS);
run(
  'cargo',
  'clippy',
  '--locked',
  ...TARGETS.map((target) => `--target=${target}`),
  '--',
  '--deny=warnings',
);
