import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a build to this computer only. Rejects if the port is busy. */
export async function serve(port, folder = 'dist', headers = {}) {
  // `dev` reads the folder on each request, so a rebuild needs no restart.
  const server = createServer(
    sirv(folder, {
      dev: true,
      etag: true,
      single: true,
      setHeaders: (response) =>
        Object.entries(headers).forEach((header) =>
          response.setHeader(...header),
        ),
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
