import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findOnPath = (names) =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

/** CHROMIUM names a browser. With none there or on PATH, Playwright uses its own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? findOnPath(NAMES),
};
