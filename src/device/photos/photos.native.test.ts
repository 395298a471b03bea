import { Paths } from 'expo-file-system';
import { photos } from '.';

jest.mock('./picker', () => ({}));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: { uri: 'file:///old' } } };
});

test('case 17: a photo is found after the documents folder moves', async () => {
  const folder = photos.folder('farm-photos');
  expect(await folder.uri('a.jpg')).toBe('file:///old/farm-photos/a.jpg');
  Paths.document = { uri: 'file:///new' };
  expect(await folder.uri('a.jpg')).toBe('file:///new/farm-photos/a.jpg');
});
