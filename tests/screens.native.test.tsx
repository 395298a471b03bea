import { readdirSync } from 'node:fs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Alert, BackHandler, Platform } from 'react-native';
import { device } from '@/device';
import { openEngine } from '@/engine/engine';
import { strayTexts, until, watchComplaints, tap } from './support/phone-screens';

jest.mock('@/device', () => ({ device: jest.requireActual('@/device/fake').fakeDevice() }));
jest.mock('@/i18n/polyfills', () => ({}));

/** An address of every route, and words that show once it has loaded. */
const routes = {
  '/': 'Water Basil',
  '/forecast': 'Temperature',
  '/plants': 'Basil',
  '/plants/new': 'Planted date',
  '/import': 'Choose a file',
  '/plants/p': 'Watered now',
  '/plants/p/edit': 'Edit plant',
  '/plant-moves/new?plantId=p': 'Move to another location',
  '/beds': 'Add location',
  '/beds/new': 'Where is it?',
  '/beds/bed': 'What you plant here shows year by year.',
  '/beds/bed/edit': 'Under cover',
  '/sowing': 'Whole year',
  '/sowing/season': 'Usual last frost in spring',
  '/journal/new?plantId=p': 'Choose photo',
  '/animals/a/journal': 'Add note or photo',
  '/waterings/w': 'Amount (L)',
  '/animals': 'Clover',
  '/animals/new': 'Species',
  '/animals/a': 'Add health event',
  '/animals/a?tab=feeding': 'Add feeding schedule',
  '/animals/a?tab=vet': 'Add appointment',
  '/animals/a?tab=family': 'Pedigree',
  '/medicines': 'Add treatment',
  '/withheld': 'Under withdrawal',
  '/doses/new': 'Dose',
  '/breeding': 'Add breeding record',
  '/breeding?animalId=a': 'Record birth or hatch',
  '/breeding/new?animalId=a': 'Sire',
  '/birth?animalId=a': 'Young 1',
  '/paper/medicines': 'First day',
  '/paper/register': 'Last day',
  '/paper/sheet?animalId=a': 'Print or save as PDF',
  '/animals/a/edit': 'Edit animal',
  '/animals/a/weights': 'Add weight',
  '/animals/a/flock': 'Head count',
  '/animals/a/production': 'Clover',
  '/animals/task?animalId=a': 'Clover',
  '/milking-round': 'Morning',
  '/weighing-round?animalId=a': 'Next',
  '/weighings/new?animalId=a': 'Unit',
  '/flock-changes/new?animalId=a': 'How many',
  '/groups': 'Add group',
  '/groups/new': 'Name',
  '/groups/move': 'Move to a group',
  '/movements': 'Arrivals and departures',
  '/movements/new?animalId=a': 'From which holding',
  '/health/new': 'Next due date',
  '/feedings/new': 'Times of day',
  '/vet-visits/new': 'Reason',
  '/production': 'Add entry',
  '/production/new': 'Quantity',
  '/tasks': 'To do',
  '/tasks/new': 'Due date',
  '/feeding-round': 'No animal is fed at this time.',
  '/reminders': 'Scheduled reminders',
  '/tasks-done/done': 'Done: Mend the fence',
  '/source-chart?kind=plant&id=p': 'This planting',
  '/search': 'Search',
  '/more': 'Moon calendar',
  '/moon': 'Phases this month',
  '/encyclopedia?q=tomato': 'Solanum lycopersicum',
  '/encyclopedia/plant/tomato': 'Can poison livestock',
  '/encyclopedia/animal/goat': 'Normal temperature',
  '/encyclopedia/sources': 'FAO EcoCrop',
  '/backup': 'Back up now',
  '/erase': 'Delete everything',
  '/settings': 'Delete all data',
};

const complaints = watchComplaints();
const isShown = (text) => screen.queryAllByText(text).length > 0;
const see = (text) => until(`"${text}"`, () => isShown(text), complaints);

test('every route has an address in this test', () => {
  const patterns = readdirSync('src/app', { recursive: true })
    .filter((file) => /\.tsx$/.test(file) && !/(^|\/)[_+]/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index(?=\.tsx)|\.tsx$/g, '') || '/');
  // As in the router, a fixed path wins over one with an [id].
  const patternOf = (path) =>
    patterns.find((it) => it === path) ??
    patterns.find((it) => new RegExp(`^${it.replace(/\[\w+\]/g, '[^/]+')}$`).test(path));
  const tried = Object.keys(routes).map((url) => patternOf(url.split('?')[0]));
  expect(patterns.filter((it) => !tried.includes(it))).toEqual([]);
});

test("onboarding renders, and Android's Back goes a step back in it", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  renderRouter('src/app');
  await see('Restore a backup');
  tap(screen.getByText('Next'));
  await see('Allow notifications');
  expect(strayTexts()).toEqual([]);
  if (Platform.OS !== 'android') return;
  act(() => void listen.mock.lastCall[1]());
  await see('Restore a backup');
}, 300_000);

describe('with records', () => {
  beforeAll(async () => {
    const engine = await openEngine(device);
    await engine.write(async (changes) => {
      await changes.saveSettings({ onboarded: true, location: { lat: 52.5, lon: 13.4 } });
      await changes.save('plant', {
        id: 'p',
        name: 'Basil',
        plantedOn: '2027-04-01',
        waterEveryDays: 2,
      });
      await changes.save('bed', { id: 'bed', name: 'North bed' });
      await changes.saveSettings({ season: { hasFrost: true, starts: '05-01', ends: '10-20' } });
      await changes.save('watering', { id: 'w', plantId: 'p', date: '2027-04-02' });
      await changes.save('animal', { id: 'a', name: 'Clover', species: 'goat' });
      await changes.save('customTask', { id: 't', title: 'Mend the fence', dueOn: '2027-04-02' });
      await changes.save('taskDone', { id: 'done', customTaskId: 't', date: '2027-04-02' });
    });
    await engine.close();
  });

  test.each(Object.entries(routes))('%s renders', async (initialUrl, text) => {
    renderRouter('src/app', { initialUrl });
    await see(text);
    expect(strayTexts()).toEqual([]);
  });

  test('a failed save keeps the form filled and says so', async () => {
    renderRouter('src/app', { initialUrl: '/plants/new' });
    await see('Planted date');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Dill');
    device.sqlite.beforeStatement = (sql) => {
      if (sql === 'commit') throw new Error('disk is full');
    };
    tap(screen.getByText('Save'));
    await see("Couldn't save, try again.").finally(
      () => (device.sqlite.beforeStatement = undefined),
    );
    expect(screen.getByLabelText('Name').props.value).toBe('Dill');
  });

  test('a question is asked in an alert on iOS, in a dialog on Android, and is obeyed', async () => {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    renderRouter('src/app', { initialUrl: '/waterings/w' });
    await see('Delete');
    tap(screen.getByText('Delete'));
    if (Platform.OS === 'ios') {
      const [, , buttons] = alert.mock.lastCall;
      expect(buttons.map((it) => it.text)).toEqual(['Delete', 'Cancel']);
      buttons[0].onPress();
    } else {
      await see('Cancel');
      tap(screen.getAllByText('Delete').at(-1));
    }
    await see('Water Basil');
    const engine = await openEngine(device);
    expect(await engine.db.selectFrom('watering').selectAll().execute()).toEqual([]);
  });
});
