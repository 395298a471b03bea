import { Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';
import { readWebBuild } from './web-build';

const policy = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web and the printed reports write their styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'"],
  frameSrc: ["'self'"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const hasContentHash = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build in `root`. An address without a dot is one of the app's own screens. */
export function staticHost(root: string): Hono {
  const files = readWebBuild(root);
  // Starting now spares the first visitor the wait.
  for (const file of files.values()) if (file.encodings.length) void file.packed('br');

  return new Hono()
    .use(secureHeaders({ contentSecurityPolicy: policy, strictTransportSecurity: false }))
    .get('*', etag(), async (c) => {
      const name = c.req.path.includes('.') ? c.req.path : '/index.html';
      const file = files.get(name);
      if (!file) return c.notFound();

      const encoding = file.encodings.find((it) =>
        accepts(c, { header: 'Accept-Encoding', supports: [it], default: '' }),
      );
      return c.body(encoding ? await file.packed(encoding) : file.bytes, 200, {
        'Content-Type': file.type,
        'Cache-Control': hasContentHash.test(name) ? 'max-age=31536000, immutable' : 'no-cache',
        ETag: file.etag,
        Vary: 'Accept-Encoding',
        ...(encoding && { 'Content-Encoding': encoding }),
      });
    });
}
