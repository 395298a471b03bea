import { expect, type Page } from '@playwright/test';
import { press } from './app';

/** Presses a row, whose accessible name starts with its title. */
export const openRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

export async function fromMenu(page: Page, item: string, opener = 'More actions') {
  await press(page, opener);
  await page.getByRole('dialog').getByRole('button', { name: item, exact: true }).click();
}

/** What the open screen hands to the browser's print dialog. */
export async function print(page: Page) {
  await page.evaluate(() => {
    const watch = ({ target }: Event) => {
      if (target instanceof HTMLIFrameElement)
        target.contentWindow?.addEventListener(
          'beforeprint',
          () => (target.dataset.printed = 'yes'),
        );
    };
    document.addEventListener('load', watch, { capture: true });
  });
  await press(page, 'Print or save as PDF');
  await expect(page.locator('iframe')).toHaveAttribute('data-printed', 'yes');
  return page.frameLocator('iframe');
}
