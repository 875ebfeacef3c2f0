import { readPast } from '../../db/past';
import { readDay, readStats } from '../../db/stats';
import type { Instant, Session, Task } from '../../domain/model/records';
import type { DayEntry, Period, Stats } from '../../domain/stats/stats';
import type { ActionTools } from './tools';

export interface StatsActions {
  readStats(period: Period): Promise<Stats>;
  readDay(day: Instant): Promise<DayEntry[]>;
  /** Null for a task that is deleted or unknown. */
  readTaskTime(
    taskId: string,
  ): Promise<{ task: Task; sessions: Session[] } | null>;
}

export function createStatsActions({ queue }: ActionTools): StatsActions {
  return {
    readStats: (period) => queue((sql) => readStats(sql, period, Date.now())),
    readDay: (day) => queue((sql) => readDay(sql, day, Date.now())),
    readTaskTime: (taskId) =>
      queue(async (sql) => {
        const past = readPast(sql);
        const [task] = await past.tasks([taskId]);
        return task && task.status !== 'deleted'
          ? { task, sessions: await past.sessionsOf([taskId]) }
          : null;
      }),
  };
}
