// Serves a web build on this machine only. Run as a script, it serves dist/ on PORT, or 8080.
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

export async function serve(folder, port = 0) {
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const close = () => {
    server.close();
    server.closeAllConnections();
  };
  return { origin: `http://127.0.0.1:${server.address().port}`, close };
}

if (process.argv[1]?.endsWith('serve.mjs')) {
  serve('dist', Number(process.env.PORT ?? 8080)).then(({ origin }) =>
    console.log(`Plaindue is at ${origin}`),
  );
}
