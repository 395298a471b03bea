import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Expo gives no address to an `import()` whose module it has put in the shared chunk. */
function checkImports(entry: string) {
  for (const module of entry.split('\n__d(')) {
    const [, needs] = /,(\{"0":.*"paths":.*\})\);\s*$/.exec(module) ?? [];
    if (!needs) continue;
    const { paths, ...ids } = JSON.parse(needs);
    for (const [, index = ''] of module.matchAll(/\)\(\w+\[(\d+)\],\w+\.paths/g))
      if (!paths[ids[index]] && !entry.includes(`},${ids[index]},`))
        throw new Error(`This import() needs a module that no other file imports: ${module}`);
  }
}

/** The first screen needs none of Expo's shared chunk. src/device/chunks loads it when another does. */
export function deferSharedChunk(folder: string): void {
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8');
  const scriptOf = (name: string) => {
    const [tag, path] =
      new RegExp(`<script src="([^"]*/${name}-[^"]*)" defer></script>`).exec(html) ?? [];
    if (!tag || !path) throw new Error(`${page} names no ${name} script`);
    return { tag, path };
  };
  checkImports(readFileSync(join(folder, scriptOf('entry').path), 'utf8'));
  const { tag, path } = scriptOf('__common');
  const meta = `<meta name="shared-chunk" content="${path}" />`;
  writeFileSync(page, html.replace(tag, '').replace('</head>', `${meta}</head>`));
}
