import { createTurns } from '../../db/turns';
import { EMPTY_WORKSPACE } from '../../domain/model/workspace';
import type { Log } from '../log';
import type { Preview } from '../types';

const NAME = 'preview.json';
/** Keeps the writing off an action's own paint. */
const WRITE_AFTER_MS = 200;

/** A file, since local storage can lose its last seconds when the browser is killed. */
export function createPreviewFile(log: Log): Preview {
  // Only the build that wrote it knows its shape.
  const build = document.querySelector<HTMLScriptElement>('script[src]')?.src;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let mayExist = true;
  const turns = createTurns();

  const inTurn = <Result>(
    work: (folder: FileSystemDirectoryHandle) => Promise<Result>,
  ) =>
    turns(async () => work(await navigator.storage.getDirectory())).catch(
      (error: Error) => {
        if (error.name !== 'NotFoundError')
          log.error('using the preview', error);
        return undefined;
      },
    );

  return {
    read: () =>
      inTurn(async (folder) => {
        let isFirstVisit = true;
        for await (const entry of folder.values()) {
          isFirstVisit = false;
          if (entry.name !== NAME || entry.kind !== 'file') continue;
          const stored = JSON.parse(await (await entry.getFile()).text());
          if (stored.build === build) return stored.workspace;
        }
        if (isFirstVisit) return EMPTY_WORKSPACE;
      }),

    keep(workspace) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        mayExist = true;
        void inTurn(async (folder) => {
          const file = await folder.getFileHandle(NAME, { create: true });
          const writer = await file.createWritable();
          await writer.write(JSON.stringify({ build, workspace }));
          await writer.close();
        });
      }, WRITE_AFTER_MS);
    },

    async drop() {
      clearTimeout(timer);
      if (mayExist) void inTurn((folder) => folder.removeEntry(NAME));
      mayExist = false;
      await turns.idle();
    },
  };
}
