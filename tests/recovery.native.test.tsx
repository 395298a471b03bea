import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { device } from '@/device';
import { openEngine } from '@/engine/engine';
import { pickPhoto, recoverForm } from '@/engine/photo-recovery';
import { saveSettings } from '@/engine/records';
import { tap } from './support/phone-screens';

jest.mock('@/device', () => ({ device: jest.requireActual('@/device/fake').fakeDevice() }));
jest.mock('@/i18n/polyfills', () => ({}));
jest.mock('@/screens/data/backup-screen', () => ({
  BackupScreen() {
    throw new Error('broken');
  },
}));

const found = (text) => screen.findByText(text, {}, { timeout: 5000 });

test('a photo taken while Android ended the app comes back in its form, with what was typed', async () => {
  const engine = await openEngine(device);
  await saveSettings(engine, { onboarded: true });
  const pending = [{ jpeg: new Uint8Array([9]) }];
  device.photos.takePending = async () => pending.pop() ?? 'cancelled';
  const cameraOpens = new Promise((opens) => (device.photos.pick = () => new Promise(opens)));
  const values = { name: 'Basil', plantedOn: '2027-04-01' };
  void pickPhoto(engine, 'camera', { pathname: '/plants/new', params: {}, values });
  await cameraOpens;

  renderRouter('src/app');
  expect(await screen.findByDisplayValue('Basil', {}, { timeout: 5000 })).toBeTruthy();
  tap(screen.getByText('Save'));
  const saved = () => engine.db.selectFrom('plant').selectAll().executeTakeFirstOrThrow();
  const { name, photo } = await waitFor(saved);
  expect([name, ...(await engine.photos.read(photo))]).toEqual(['Basil', 9]);
});

test('what was typed comes back also if the camera was then left without a photo', async () => {
  const engine = await openEngine(device);
  device.photos.takePending = async () => 'cancelled';
  const cameraOpens = new Promise((opens) => (device.photos.pick = () => new Promise(opens)));
  void pickPhoto(engine, 'camera', {
    pathname: '/plants/new',
    params: {},
    values: { name: 'Dill' },
  });
  await cameraOpens;

  renderRouter('src/app');
  expect(await screen.findByDisplayValue('Dill', {}, { timeout: 5000 })).toBeTruthy();
  expect(screen.queryByText(/Your photo is back/)).toBeNull();
  expect(await recoverForm(engine)).toBeNull();
});

test('opening the app removes a photo that no record names, and keeps the others', async () => {
  const engine = await openEngine(device);
  const kept = await engine.photos.list();
  await engine.photos.write('stray.jpg', new Uint8Array([1]));
  renderRouter('src/app');
  await waitFor(async () => expect(await engine.photos.list()).toEqual(kept), { timeout: 5000 });
  expect(kept).toHaveLength(1);
});

test('a screen that throws does not close the app, and trying again leads to Today', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter('src/app', { initialUrl: '/backup' });
  tap(await found('Try again'));
  expect(Boolean(await found('No tasks today'))).toBe(true);
});

test('a lost database leads to the recovery screen, and from there to a fresh start', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await device.sqlite.remove('farm.db');
  renderRouter('src/app');
  tap(await found('Delete all data'));
  expect(screen.getByText('Your records are damaged')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Type DELETE'), 'Delete');
  tap(screen.getByText('Delete everything'));
  tap(await found('Restore a backup'));
  expect(await found('Restore from a file')).toBeTruthy();
});
