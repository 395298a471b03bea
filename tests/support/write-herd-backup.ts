// Writes a backup for the browser tests to restore: 60 ewes in a group, a ram, and three does in
// milk, of which Fern is treated and Ivy has fallen off. Usage: scripts/run THIS_FILE OUT.zip
import { writeFileSync } from 'node:fs';
import { addDays } from '@/core/days';
import { backupBytes } from './backups';
import { openFarm } from './farm';

const range = (length: number) => Array.from({ length }, (_, index) => index + 1);
const ago = (days: number) => addDays('2027-04-16', -days);

async function main() {
  const engine = await openFarm();
  await engine.write(async (changes) => {
    await changes.saveSettings({ onboarded: true });
    await changes.save('animalGroup', { id: 'ewes', name: 'Ewes' });
    await changes.saveAll(
      'animal',
      range(60).map((it) => ({
        tag: `UK ${it}`,
        species: 'sheep',
        sex: 'female',
        groupId: 'ewes',
      })),
    );
    await changes.save('animal', { name: 'Bruno', species: 'sheep', sex: 'male' });
    for (const [index, name] of ['Clover', 'Fern', 'Ivy'].entries()) {
      const doe = { id: name, name, tag: `041${index}`, breed: 'Saanen', birthDate: '2024-03-02' };
      await changes.save('animal', { ...doe, species: 'goat', sex: 'female' });
      await changes.saveAll(
        'production',
        range(27).map((day) => ({
          animalId: name,
          date: ago(day),
          type: 'milk',
          milking: 'morning',
          quantity: name === 'Ivy' && day < 8 ? 1.5 : 2,
          unit: 'L',
        })),
      );
    }
    await changes.save('healthEvent', {
      animalId: 'Fern',
      type: 'treatment',
      name: 'Penicillin',
      date: ago(1),
      milkWithdrawalDays: 4,
      meatWithdrawalDays: 10,
    });
    await changes.saveAll(
      'weighing',
      [52, 50.5, 47, 41].map((weight, index) => ({
        animalId: 'Clover',
        date: ago(10 + index * 40),
        weight,
        unit: 'kg',
      })),
    );
  });
  writeFileSync(process.argv[2] ?? 'herd.zip', await backupBytes(engine));
}

void main();
