import { expect, type Page } from '@playwright/test';
import { setDay } from './app';

type Step = (page: Page) => Promise<unknown>;

const main = (page: Page) => page.getByRole('main');
/** Presses the last part of the screen's first bar: Charts, or the whole year. */
const lastView: Step = (page) =>
  main(page).getByRole('radiogroup').first().getByRole('radio').last().click();
const openPicker: Step = (page) => main(page).locator('[aria-haspopup]').first().click();

async function chooseSpreadsheet(page: Page) {
  const buffer = Buffer.from('Date;Goat;Milk\n03/04/2027;Zoe;2,5\n04/04/2027;Zoe;0\n');
  const chooser = page.waitForEvent('filechooser');
  await main(page).getByRole('button').nth(1).click();
  await (await chooser).setFiles({ name: 'milk.csv', mimeType: 'text/csv', buffer });
  await main(page).getByRole('radiogroup').first().waitFor();
}

/** An address, and what to do there to reach more. No step names a word, so each works in any language. */
type Stop = string | [path: string, name: string, step: Step];

/** What the sample farm hides, and the empty states. */
const ownFarm: Stop[] = [
  '/plants',
  '/settings',
  '/reminders',
  '/backup',
  '/erase',
  ['/import', 'preview', chooseSpreadsheet],
  '/',
];

const sampleFarm: Stop[] = [
  '/',
  '/forecast',
  '/search',
  '/tasks',
  ['/tasks/task', 'dialog', (page) => page.getByTestId('delete-record').click()],
  '/tasks-done/done',
  '/feeding-round?time=17:00',
  '/plants',
  ['/plants/new', 'picker', openPicker],
  '/plants/tomato',
  '/plants/tomato/edit',
  '/plant-moves/new?plantId=tomato',
  '/waterings/tomato',
  '/journal/note',
  '/beds',
  '/beds/new',
  '/beds/greenhouse',
  '/beds/greenhouse/edit',
  ['/sowing', 'year', lastView],
  '/sowing/season',
  '/animals',
  '/animals/new',
  ['/animals/clover', 'menu', (page) => main(page).getByRole('button').nth(2).click()],
  '/animals/maple?tab=feeding',
  '/animals/hazel?tab=vet',
  '/animals/clover?tab=family',
  '/animals/clover/edit',
  '/animals/clover/journal',
  '/animals/clover/production',
  '/animals/hazel/weights',
  '/animals/hens/flock',
  '/animals/task?groupId=milkers',
  '/health/course',
  '/health/new?groupId=milkers&type=vaccination',
  '/doses/dose',
  '/medicines',
  '/withheld',
  '/feedings/maple',
  '/vet-visits/visit',
  '/weighings/weight1',
  '/flock-changes/count',
  '/movements',
  '/movements/arrival',
  '/groups',
  '/groups/milkers',
  '/groups/move?animalId=hazel',
  '/milking-round',
  '/weighing-round?groupId=milkers',
  '/breeding',
  '/breeding/mating',
  '/birth?animalId=ivy',
  '/paper/medicines',
  '/paper/register',
  '/paper/sheet?animalId=clover',
  ['/production', 'charts', lastView],
  '/production/new?type=milk',
  '/source-chart?kind=plant&id=tomato',
  '/more',
  '/moon',
  '/encyclopedia',
  '/encyclopedia/plant/tomato',
  '/encyclopedia/animal/goat',
  '/encyclopedia/sources',
];

const pathOf = (stop: Stop) => (typeof stop === 'string' ? stop : stop[0]);
export const touredPaths = [...ownFarm, ...sampleFarm].map(pathOf);

type Watched = typeof window & { unanswered?: Set<unknown> };

/** Lets `settle` see the questions that the database's worker has not answered yet. */
export const watchDatabase = (page: Page) =>
  page.addInitScript(() => {
    const unanswered = ((window as Watched).unanswered = new Set());
    window.Worker = class extends Worker {
      constructor(url: string | URL, options?: WorkerOptions) {
        super(url, options);
        this.addEventListener('message', ({ data }) => unanswered.delete(data.id));
      }
      postMessage(message: { id: unknown }) {
        unanswered.add(message.id);
        super.postMessage(message);
      }
    };
  });

/** Waits until the page has a heading, has nothing left to read and has stopped changing. */
export const settle = (page: Page, quietMs = 60) =>
  page.evaluate(async (quietMs) => {
    const isShown = (it: Element) => it.checkVisibility() && !it.closest('[aria-hidden=true]');
    let isQuiet = false;
    const observer = new MutationObserver(() => (isQuiet = false));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (!isQuiet) {
      isQuiet = !(window as Watched).unanswered?.size;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), quietMs));
      isQuiet &&= !(window as Watched).unanswered?.size;
      isQuiet &&= [...document.querySelectorAll('h1')].some(isShown);
    }
    observer.disconnect();
  }, quietMs);

/**
 * Through the router, found in React's tree. A new address, even by `history.pushState`, would
 * start the app afresh and so close the sample farm.
 */
export async function goTo(page: Page, path: string) {
  await page.evaluate((path) => {
    const main = Object.entries(document.querySelector('[role=main]') ?? {});
    let fiber = main.find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (!fiber.memoizedProps?.linking?.getStateFromPath) fiber = fiber.return;
    const { linking, ref = fiber.ref } = fiber.memoizedProps;
    const [root] = linking.getStateFromPath(path, linking.config).routes;
    ref.current.resetRoot({ routes: [{ ...root, key: ref.current.getRootState().routes[0].key }] });
  }, path);
  await settle(page);
}

/** Onboards a new app, with a location, and calls `look` on every screen and what it folds away. */
export async function tour(page: Page, look: (name: string) => Promise<void>) {
  async function visit(stop: Stop, farm: string) {
    const name = farm + pathOf(stop);
    await goTo(page, pathOf(stop));
    const folded = main(page).getByRole('button', { expanded: false });
    if ((await folded.count()) > 0) {
      await folded.first().dispatchEvent('click');
      await settle(page);
    }
    await look(name);
    if (typeof stop === 'string') return;
    await stop[2](page);
    await settle(page);
    await look(`${name} ${stop[1]}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await watchDatabase(page);
  await setDay(page, '2027-04-16');
  await page.goto('/');
  await page.getByRole('textbox').first().fill('52');
  await page.getByRole('textbox').last().fill('13');
  for (const step of ['welcome', 'permission']) {
    await settle(page);
    await look(step);
    await page.getByTestId('onboarding-next').click();
  }
  await page.getByTestId('open-sample').waitFor();
  for (const stop of ownFarm) await visit(stop, 'own');
  await page.getByTestId('open-sample').click();
  await page.getByRole('banner').waitFor();
  for (const stop of sampleFarm) await visit(stop, 'sample');
}
