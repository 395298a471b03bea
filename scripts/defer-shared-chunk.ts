import { readFileSync, writeFileSync } from 'node:fs';

/** The first screen needs none of Expo's shared chunk. src/device/chunks loads it when another does. */
export function deferSharedChunk(page: string): void {
  const html = readFileSync(page, 'utf8');
  const [script, path] = /<script src="([^"]*__common-[^"]*)" defer><\/script>/.exec(html) ?? [];
  if (!script) throw new Error(`${page} names no shared chunk`);
  const meta = `<meta name="shared-chunk" content="${path}" />`;
  writeFileSync(page, html.replace(script, '').replace('</head>', `${meta}</head>`));
}
