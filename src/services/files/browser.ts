import type { Files } from '../types';

const DOWNLOAD_GRACE_MS = 60_000;

export const browserFiles: Files = {
  async save(name, parts) {
    const href = URL.createObjectURL(
      new Blob(parts, { type: 'application/octet-stream' }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    // The browser reports on its downloads, and a page cannot tell how one went.
    return false;
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.json,application/json',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { size: file.size, read: () => file.arrayBuffer() } : null,
        );
      };
      input.click();
    }),
};
