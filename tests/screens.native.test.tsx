import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { device } from '@/device';
import { openEngine } from '@/engine/engine';

jest.mock('@/device', () => ({ device: jest.requireActual('@/device/fake').fakeDevice() }));
jest.mock('@/i18n/polyfills', () => ({}));

test('onboarding renders', async () => {
  renderRouter('src/app');
  expect(await screen.findByTestId('onboarding-next', {}, { timeout: 30_000 })).toBeTruthy();
});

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
    });
    await engine.close();
  });

  test('a failed save keeps the form filled and says so', async () => {
    renderRouter('src/app', { initialUrl: '/plants/new' });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dill');
    device.sqlite.beforeStatement = (sql) => {
      if (sql === 'commit') throw new Error('disk is full');
    };
    fireEvent.press(screen.getByText('Save'));
    expect(await screen.findByText("Couldn't save, try again.")).toBeTruthy();
    device.sqlite.beforeStatement = undefined;
    expect(screen.getByDisplayValue('Dill')).toBeTruthy();
  });

  test.each(
    Object.entries({
      '/': 'Water Basil',
      '/forecast': 'Temperature',
      '/plants': 'Basil',
      '/plants/new': 'Planted date',
      '/import': 'Choose a file',
      '/plants/p': 'Watered now',
      '/plants/p/edit': 'Edit plant',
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
      '/more': 'Moon calendar',
      '/moon': 'Phases this month',
      '/encyclopedia?q=tomato': 'Solanum lycopersicum',
      '/encyclopedia/plant/tomato': 'Can poison livestock',
      '/encyclopedia/animal/goat': 'Normal temperature',
      '/encyclopedia/sources': 'FAO EcoCrop',
      '/backup': 'Back up now',
      '/erase': 'Delete everything',
      '/settings': 'Delete all data',
    }),
  )('%s renders', async (initialUrl, text) => {
    renderRouter('src/app', { initialUrl });
    expect(await screen.findByText(text, {}, { timeout: 5000 })).toBeTruthy();
  });
});
