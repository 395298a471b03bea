import { expect, type Page } from '@playwright/test';
import {
  expectAccessible,
  fill,
  openTab,
  pick,
  press,
  save,
  setDay,
  shown,
  tapInNoTime,
  test,
} from './app';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const row = (page: Page, name: RegExp) => page.getByRole('button', { name });

async function chooseSpecies(page: Page, name: string) {
  await press(page, /^Species:/);
  await page.getByRole('textbox', { name: 'Search' }).fill(name);
  await row(page, new RegExp(`^${name}`))
    .first()
    .click();
}

test('a name that the encyclopedia knows offers its figures', async ({ page }) => {
  await press(page, 'Add plant');
  await fill(page, { Name: 'Tomatoes' });
  await press(page, 'Fill in from the encyclopedia');
  await expect(row(page, /^Species: Tomato$/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Tomatoes');
  await expect(field(page, 'Watering interval in days')).toHaveValue('2');
});

test('a species fills the form, and the harvest date follows until it is edited', async ({
  page,
}) => {
  await press(page, 'Add plant');
  await chooseSpecies(page, 'Radish');
  await chooseSpecies(page, 'Tomato');
  await expect(field(page, 'Name')).toHaveValue('Tomato');
  await expect(field(page, 'Watering interval in days')).toHaveValue('2');
  await expect(field(page, 'Expected harvest date')).toHaveValue('2027-06-25');
  await press(page, 'More details');
  await expect(field(page, 'Target pH')).toHaveValue('6.4');
  await save(page);

  await press(page, /^Water Tomato/);
  await press(page, 'Edit');
  await pick(page, 'Yesterday');
  await expect(field(page, 'Expected harvest date')).toHaveValue('2027-06-24');
  await fill(page, { Name: 'By the wall', 'Expected harvest date': '2027-08-01' });
  await pick(page, 'Today');
  await chooseSpecies(page, 'Carrot');
  await expect(row(page, /^Species: Carrot/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('By the wall');
  await expect(field(page, 'Expected harvest date')).toHaveValue('2027-08-01');
});

test('a prefilled form that was not touched is left without a question', async ({ page }) => {
  await page.goto('/plants/new?speciesId=radish');
  await expect(field(page, 'Name')).toHaveValue('Radish');
  await press(page, 'Back');
  await expect(shown(page, 'No tasks today')).toBeVisible();
});

test('plants group by location, which is watered, renamed and deleted as one', async ({ page }) => {
  await openTab(page, 'Plants');
  await press(page, 'Add plant');
  await fill(page, { Name: 'Basil', Location: 'Tunnel', 'Watering interval in days': '1' });
  await pick(page, 'Under cover');
  await save(page);
  await press(page, 'Add plant');
  await fill(page, { Name: 'Dill', 'Watering interval in days': '1' });
  await pick(page, 'Tunnel');
  await save(page);

  await setDay(page, '2027-04-19');
  await page.reload();
  await expect(shown(page, '2 days overdue')).toHaveCount(2);
  await press(page, 'Water all: Tunnel');
  await expect(shown(page, 'Water tomorrow')).toHaveCount(2);
  await expectAccessible(page);

  await press(page, 'Tunnel');
  await expect(shown(page, 'Under cover')).toBeVisible();
  await press(page, 'Edit');
  await fill(page, { Name: 'Greenhouse' });
  await save(page);
  await press(page, 'Back');
  await press(page, 'Greenhouse');
  await press(page, 'Delete');
  await press(page, 'Delete location');
  await expect(shown(page, 'All plants')).toBeVisible();
  await expect(shown(page, 'Water tomorrow')).toHaveCount(2);
});

test('one tap plans a crop for a moon day, and the form adds repeat sowings', async ({ page }) => {
  await page.goto('/sowing');
  await press(page, 'Save');
  await expect(shown(page, 'This is needed.')).toHaveCount(2);
  await fill(page, {
    'Usual last frost in spring': '2027-05-01',
    'Usual first frost in autumn': '2027-10-20',
  });
  await save(page);

  await fill(page, { 'Search crops': 'carrot' });
  await tapInNoTime(page);
  await row(page, /^Plan for .*: Carrot$/).click();
  await expect(shown(page, 'In your garden')).toBeVisible();
  await row(page, /^Plan for .*: Carrot$/).click();
  await expect(shown(page, /^Planned for .*: Carrot$/)).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Search crops': 'radish' });
  await press(page, /^Radish/);
  await page.getByRole('checkbox', { name: '26 Apr' }).click();
  await save(page);
  await pick(page, 'Whole year');
  await expect(row(page, /^Radish · Sow outdoors · 3 Apr to /)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/plants');
  await expect(row(page, /^Carrot Planned for/)).toHaveCount(1);
  await expect(row(page, /^Radish/)).toHaveText([/Harvest in/, /Planned for 26 Apr/]);
  await openTab(page, 'Today');
  await expect(row(page, /^Sow or plant Radish/)).toHaveText(/26 Apr/);
});

test('a routine keeps to its months, and shows in the journal of its animal', async ({ page }) => {
  await press(page, 'Add animal');
  await fill(page, { Name: 'Clover' });
  await pick(page, 'Goat');
  await save(page);
  await openTab(page, 'Animals');
  await press(page, /^Clover/);
  await press(page, 'More actions');
  await press(page, 'Add task');
  await fill(page, { Title: 'Trim hooves' });
  await page.getByRole('switch', { name: 'Repeat' }).click();
  for (const name of ['Apr', 'Oct']) await page.getByRole('checkbox', { name }).click();
  await pick(page, 'When it was done');
  await fill(page, { 'Repeat every': '' });
  await press(page, 'Save');
  await expect(shown(page, 'This is not a number.')).toBeVisible();
  await fill(page, { 'Repeat every': '6' });
  await expectAccessible(page);
  await save(page);
  await expect(page).toHaveURL(/\/animals\//);
  const animalPage = page.url();

  await page.goto('/');
  await press(page, 'Done: Trim hooves');
  await expect(row(page, /^Undo$/)).toBeVisible();
  await page.goto(animalPage);
  await expect(row(page, /^Trim hooves/)).toHaveText(/1 Oct · Every 6 weeks/);
  await press(page, 'More actions');
  await press(page, 'Journal');
  await press(page, 'Add note or photo');
  await fill(page, { Note: 'Walks well again' });
  await save(page);
  await expect(row(page, /^Walks well again 16 Apr$/)).toBeVisible();
  await expect(row(page, /^Trim hooves 16 Apr$/)).toBeVisible();
  await expectAccessible(page);
});

test('a routine that was done can be ended in place of deleting it', async ({ page }) => {
  await page.goto('/tasks/new');
  await fill(page, { Title: 'Spray' });
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await save(page);
  await press(page, 'Done: Spray');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await press(page, /^Spray/);
  await press(page, 'Delete');
  await expect(shown(page, /^This task was done 1 time/)).toBeVisible();
  await press(page, 'End it and keep its history');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await expect(shown(page, 'Spray')).toBeHidden();
});

test('a new location asks whether the plant moved, and two locations merge', async ({ page }) => {
  await press(page, 'Add plant');
  await fill(page, { Name: 'Fig', Location: 'Wall', 'Planted date': '2027-03-01' });
  await save(page);
  await openTab(page, 'Plants');
  await press(page, /^Fig/);
  await press(page, 'Edit');
  await fill(page, { Location: 'Wal' });
  await press(page, 'Save');
  await press(page, 'Yes, it moved today');
  await expect(row(page, /^Moved from Wall/)).toBeVisible();

  await press(page, 'Wal');
  await press(page, 'Edit');
  await fill(page, { Name: 'wall' });
  await press(page, 'Save');
  await press(page, 'Merge');
  await expect(page.getByRole('heading', { name: 'Wall', exact: true })).toBeVisible();
  await expect(row(page, /^Fig (1 Mar to|Since) 16 Apr/)).toHaveCount(2);
});

test('chosen repeat sowings follow the date of the first', async ({ page }) => {
  await press(page, 'Add plant');
  await chooseSpecies(page, 'Radish');
  const repeats = page.getByRole('group', { name: 'Sow again' }).getByRole('checkbox');
  await repeats.nth(1).click();
  const chosen = await repeats.nth(1).innerText();
  await pick(page, 'Yesterday');
  await expect(repeats.nth(1)).not.toHaveText(chosen);
  await expect(repeats.nth(1)).toBeChecked();
});
