// Each folder holds a database and a backup as the web app of that format wrote them, and the records
// that they hold. None of its files is ever written again.
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { kindNames } from '@/core/records/registry';
import { fileOfBytes } from '@/core/source-file';
import { checkBackup, restore } from '@/engine/backup';
import { migrations } from '@/store/migrations';
import { allRecords } from '@/store/records';
import { sumBars } from '@/store/totals/queries';
import { openFarm, openTasks } from '../support/farm';

const formats = readdirSync(__dirname).filter((it) => it.startsWith('format-'));

describe.each(formats)('%s', (format) => {
  const pathOf = (name) => join(__dirname, format, name);
  const frozen = JSON.parse(readFileSync(pathOf('contents.json'), 'utf8'));
  let folder;
  beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'frozen-'))));
  afterEach(() => rmSync(folder, { recursive: true }));

  async function expectWhole(engine) {
    const records = {};
    for (const kind of kindNames) {
      records[kind] = [];
      for await (const page of allRecords(engine.db, kind)) records[kind].push(...page);
    }
    expect(records).toMatchObject(frozen.records);
    expect(engine.settings()).toMatchObject(frozen.settings);
    expect(await openTasks(engine)).toMatchObject(frozen.tasks);
    expect(await sumBars(engine.db, 'milk', 'year', engine.today())).toEqual(frozen.milk);
  }

  test('its database opens whole', async () => {
    copyFileSync(pathOf('farm.db'), join(folder, 'farm.db'));
    const engine = await openFarm({ folder });
    await expectWhole(engine);
    await engine.close();
  });

  test('its backup restores whole, with the photo', async () => {
    const engine = await openFarm();
    const file = fileOfBytes('backup.zip', readFileSync(pathOf('backup.zip')));
    await restore(engine, await checkBackup(file));
    await expectWhole(engine);
    const { photo } = frozen.records.plant.find((it) => it.photo);
    expect(Buffer.from(await engine.photos.read(photo))).toEqual(readFileSync(pathOf('photo.jpg')));
  });

  if (format === `format-${migrations.length}`)
    test('it holds a record of every kind', () => {
      expect(kindNames.filter((kind) => !frozen.records[kind]?.length)).toEqual([]);
    });
});
