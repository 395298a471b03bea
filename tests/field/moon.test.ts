import { readFileSync } from 'node:fs';
import { quartersIn } from '@/core/almanac/sky';
import { moonOn } from '@/core/moon';
import { fakeClock } from '@/device/clock/fake';
import { fieldData } from '../support/field-data';

const phases = readFileSync(fieldData('moon', 'usno-phases.csv'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => line.split(','))
  .map(([instant, phase]) => ({ at: Date.parse(instant), quarter: phase.replace('_quarter', '') }));

test('every phase is within 2 minutes of the US Naval Observatory’s', () => {
  const ours = quartersIn({ from: Date.UTC(1990, 0), to: Date.UTC(2051, 0) });
  expect(ours.map(({ quarter }) => quarter)).toEqual(phases.map(({ quarter }) => quarter));
  const worst = Math.max(...ours.map(({ at }, index) => Math.abs(at - phases[index].at)));
  console.log(`${phases.length} phases compared; the worst is ${worst / 60_000} min off`);
  expect(worst).toBeLessThanOrEqual(120_000);
});

test.each(['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'every true full-moon day is named full in %s',
  (zone) => {
    const clock = fakeClock('2027-01-01', '12:00', zone);
    const days = phases
      .filter(({ quarter }) => quarter === 'full')
      .map(({ at }) => clock.local(at).day);
    expect(days.length).toBeGreaterThan(750);
    expect(days.filter((day) => moonOn(day, clock).phase !== 'full')).toEqual([]);
  },
);
