import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

const port = Number(process.env.PORT ?? 8080);
const hostname = process.env.HOST ?? '127.0.0.1';

const app = new Hono()
  .use(compress())
  .use(serveStatic({ root: 'dist' }))
  // An address without a file extension is one of the app's own routes.
  .get('/:route{[^.]*}', serveStatic({ path: 'dist/index.html' }));

serve({ fetch: app.fetch, port, hostname }, () =>
  console.log(`Farm & Garden is at http://${hostname}:${port}`),
);
