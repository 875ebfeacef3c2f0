import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { resolveDue } from '../../src/domain/due/dueTimes';
import { readDue } from '../../src/domain/due/readDue';
import { localStamp } from '../../src/domain/time/calendar';

export const reading = (typed, isDayFirst = true) =>
  readDue(typed, { now: Date.now(), isDayFirst });
export const stamp = (due) =>
  due && localStamp(resolveDue(due, Date.now())).slice(5, 16).replace('T', ' ');

export const lines = (text) => text.trim().split(/\s*\n\s*/);
export const rows = (text) => lines(text).map((line) => line.split(' | '));

export const fixture = (name) =>
  rows(
    readFileSync(join(__dirname, `../fixtures/due/${name}.txt`), 'utf8'),
  ).filter(([text]) => !text.startsWith('#'));
