import { languages } from '@/core/languages';

type Load = (path: string) => Promise<void>;

// Expo gathers what several chunks share in one more, and has the page load that at the start.
// The build takes it off the page (scripts/defer-shared-chunk.ts), so it comes with the first
// chunk that may need it. Catalogs and the encyclopedia hold only text.
const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]')?.content;
const onlyText = new RegExp(`/(facts|${languages.join('|')})-\\w+\\.js$`);
const metro = globalThis as unknown as { __loadBundleAsync: Load };
const load = metro.__loadBundleAsync;

if (shared) {
  metro.__loadBundleAsync = async (path) => {
    // One after the other: Metro takes a module that it knows for one that it can run.
    if (!onlyText.test(path)) await load(shared);
    await load(path);
  };
}
