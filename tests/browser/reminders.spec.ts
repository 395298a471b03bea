import AxeBuilder from '@axe-core/playwright';
import { expect, test as plain } from '@playwright/test';
import { fill, openTab, pick, press, save, shown, skipOnboarding, test as unasked } from './app';
import { expectNotificationAt, notified, tapNotification, test } from './notifications';

test.use({ serviceWorkers: 'allow' });

const NOTHING_SCHEDULED = /^Nothing is scheduled/;
const rows = (page, name) => page.getByRole('button', { name });
const firstDay = (page) => page.getByRole('heading', { name: /\d+ (April|May)/ }).first();

/** By taps, since loading the page anew would empty a browser's pending list by itself. */
async function openSettings(page) {
  await openTab(page, 'More');
  await press(page, 'Settings');
}
async function openScheduled(page) {
  await openSettings(page);
  await press(page, 'Scheduled reminders');
}
async function leaveScheduled(page) {
  await press(page, 'Back');
  await press(page, 'Back');
}

async function addBasil(page) {
  await press(page, 'Add plant');
  await fill(page, { Name: 'Basil', 'Watering interval in days': '2' });
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(rows(page, /^Water Basil/)).toHaveText(/18 Apr/);
}

async function openNewGoat(page) {
  await openTab(page, 'Animals');
  await press(page, 'Add animal');
  await fill(page, { Name: 'Clover' });
  await pick(page, 'Goat');
  await save(page);
  await press(page, /^Clover/);
}

async function addFedGoat(page) {
  await openNewGoat(page);
  await pick(page, 'Feeding');
  await press(page, 'Add feeding schedule');
  await fill(page, { Feed: 'Hay', Amount: '2', Time: '17:00' });
  await save(page);
  await press(page, 'Back');
}

test('acceptance 2: Watering', async ({ page }) => {
  await addBasil(page);
  await openScheduled(page);
  await expect(firstDay(page)).toHaveText('Sunday 18 April');
  await leaveScheduled(page);
  await openTab(page, 'Today');
  await expectNotificationAt(page, '2027-04-18T07:00Z', 'Water Basil');
  await tapNotification(page);
  await page.getByRole('button', { name: 'Watered now' }).dblclick();
  await expect(rows(page, /^Watered 18 Apr/)).toHaveCount(1);
  await press(page, 'Back');
  await expect(rows(page, /^Water Basil/)).toHaveText(/20 Apr/);
  await openScheduled(page);
  await expect(firstDay(page)).toHaveText('Tuesday 20 April');
});

test('acceptance 3: Vaccination', async ({ page }) => {
  await openNewGoat(page);
  await press(page, 'Add health event');
  await fill(page, { Name: 'CD-T', 'Next due date': '2027-04-26' });
  await save(page);
  await page.goto('/');
  await expect(shown(page, '23 Apr · CD-T')).toBeVisible();
  await expect(shown(page, '26 Apr · CD-T')).toBeVisible();
  await openScheduled(page);
  await expect(firstDay(page)).toHaveText('Friday 23 April');
  await leaveScheduled(page);
  await openTab(page, 'Today');
  await expectNotificationAt(page, '2027-04-23T07:00Z', 'Get ready to vaccinate Clover');
  await expectNotificationAt(page, '2027-04-26T07:00Z', 'Vaccinate Clover');
  await press(page, 'Done: Vaccinate Clover');
  await expect(page.getByLabel('Name')).toHaveValue('CD-T');
  await save(page);
  await expect(shown(page, /CD-T/)).toHaveCount(0);
});

test('acceptance 11: Delete all data', async ({ page }) => {
  await addBasil(page);
  await addFedGoat(page);
  await openScheduled(page);
  await expect(rows(page, /^Feed Clover/)).toBeVisible();
  await press(page, 'Back');
  await expectNotificationAt(page, '2027-04-16T17:00Z', 'Feed Clover');
  await press(page, 'Delete all data');
  await fill(page, { 'Type DELETE': 'DELETE' });
  await press(page, 'Delete everything');
  await page.getByTestId('onboarding-next').waitFor();
  await expect.poll(() => notified(page)).toEqual([]);
  await page.clock.fastForward('48:00:00');
  await skipOnboarding(page);
  for (const tab of ['Plants', 'Animals']) {
    await openTab(page, tab);
    await expect(shown(page, new RegExp(`^No ${tab.toLowerCase()} yet`))).toBeVisible();
  }
  await openScheduled(page);
  await expect(shown(page, NOTHING_SCHEDULED)).toBeVisible();
  expect(await notified(page)).toEqual([]);
});

test('acceptance 12: Sold animal', async ({ page }) => {
  await addFedGoat(page);
  await openScheduled(page);
  await expect(shown(page, 'Every day')).toBeVisible();
  await expect(rows(page, /^Feed Clover/)).toBeVisible();
  await leaveScheduled(page);
  await openTab(page, 'Animals');
  await press(page, /^Clover/);
  await press(page, 'Edit');
  await pick(page, 'Sold');
  await save(page);
  await press(page, 'Back');
  await openScheduled(page);
  await expect(shown(page, NOTHING_SCHEDULED)).toBeVisible();
  await page.clock.fastForward('24:00:00');
  expect(await notified(page)).toEqual([]);
});

test('the reminder time and the switches change what is scheduled, and hide no task', async ({
  page,
}) => {
  await addBasil(page);
  await openSettings(page);
  await expect(
    shown(page, /^A browser can show reminders only while the app is open/),
  ).toBeVisible();
  await press(page, 'Send a test notification');
  await expect.poll(() => notified(page)).toEqual(['Test notification']);
  await fill(page, { 'Daily reminder time': '18:30' });
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await press(page, 'Scheduled reminders');
  await expect(shown(page, '18:30').first()).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await press(page, 'Back');
  await page.getByRole('switch', { name: 'Tasks' }).click();
  await expect(page.getByRole('switch', { name: 'Tasks' })).not.toBeChecked();
  await press(page, 'Scheduled reminders');
  await expect(shown(page, NOTHING_SCHEDULED)).toBeVisible();
  await page.goto('/');
  await expect(rows(page, /^Water Basil/)).toBeVisible();
});

unasked(
  'with notifications denied, Today says so and still lists the tasks',
  async ({ page, context }) => {
    // Granting none denies all.
    await context.grantPermissions([]);
    await page.reload();
    await expect(shown(page, 'Notifications are off')).toBeVisible();
    await addBasil(page);
    await context.grantPermissions(['notifications']);
    await page.clock.fastForward(61_000);
    await expect(shown(page, 'Notifications are off')).toBeHidden();
  },
);

unasked(
  'someone who put the question off is asked once more, with the first task',
  async ({ page }) => {
    await expect(shown(page, 'Notifications are off')).toBeHidden();
    await addBasil(page);
    await expect(rows(page, 'Allow notifications')).toBeVisible();
    await press(page, 'Not now');
    await expect(shown(page, 'Notifications are off')).toBeHidden();
    await openSettings(page);
    await expect(rows(page, 'Allow notifications')).toBeVisible();
  },
);

plain('onboarding goes on while the browser’s own question is left open', async ({ page }) => {
  await page.addInitScript(() => (Notification.requestPermission = () => new Promise(() => {})));
  await page.goto('/');
  await press(page, 'Next');
  await press(page, 'Allow notifications');
  await press(page, 'Not now');
  await expect(shown(page, 'No tasks today')).toBeVisible();
});
