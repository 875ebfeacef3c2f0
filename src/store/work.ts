import type { Progress } from '../domain/copies/progress';
import { Refusal } from '../domain/model/refusal';
import type { AppStore } from './state';

const DRAW_EVERY_MS = 50;

export class Stopped extends Refusal {}

export interface LongWork {
  /** Shows how far it has got. Each report lets the screen draw, and is a chance to stop. */
  showing<Result>(
    doing: string,
    work: (report: Progress) => Promise<Result>,
  ): Promise<Result>;
  /** Ends the saving, checking or restoring under way, with nothing changed. */
  stopWork(): void;
}

export function createLongWork(store: AppStore): LongWork {
  let isStopping = false;
  return {
    async showing(doing, work) {
      isStopping = false;
      let shownAt = performance.now();
      store.setState({ work: { doing, share: 0 } });
      try {
        return await work(async (share) => {
          if (share === 1 || performance.now() - shownAt > DRAW_EVERY_MS) {
            store.setState({ work: { doing, share } });
            // The last report withdraws Cancel, since what follows cannot be stopped.
            if (share < 1) await new Promise((resolve) => setTimeout(resolve));
            shownAt = performance.now();
          }
          if (isStopping) throw new Stopped('Stopped. Nothing was changed.');
        });
      } finally {
        store.setState({ work: null });
      }
    },
    stopWork: () => void (isStopping = true),
  };
}
