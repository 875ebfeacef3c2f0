import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a build to this computer only. Rejects if the port is busy. */
export async function serve(port, folder = 'dist') {
  // `dev` reads the folder on each request, so a rebuild needs no restart.
  const server = createServer(
    sirv(folder, { dev: true, etag: true, single: true }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
