import { serve } from './lib/server.mjs';

// A browser keeps each port's data apart, so another port would look like a fresh install.
const PORT = Number(process.argv[2] ?? 4860);

try {
  const { url } = await serve(PORT);
  console.log(`Task Switching Timer is at ${url}`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${PORT} is busy. If the app is already running, open http://127.0.0.1:${PORT}.\n` +
      'Otherwise stop what is using the port: your tasks belong to that address, so no other is tried.',
  );
  process.exit(1);
}
