import { addDays, addMonths, type Day } from '../days';
import type { PlantFacts } from '../encyclopedia/entries';

export const ROTATION_YEARS = 3;
/** What went in less than this before, and still stands, is a neighbour and no earlier crop. */
const SAME_SEASON_DAYS = 180;

export interface Planting {
  plantedOn: Day;
  archivedOn: Day | null;
}

export const rotationStartsOn = (plantedOn: Day): Day => addMonths(plantedOn, -12 * ROTATION_YEARS);

/** The latest of a bed's plantings that should make a gardener think twice about this family. */
export function earlierOfFamily<Other extends Planting>(
  family: string,
  plantedOn: Day,
  others: Other[],
  factsOf: (other: Other) => Pick<PlantFacts, 'family' | 'life'> | undefined,
): Other | undefined {
  const counts = (other: Other) => {
    const facts = factsOf(other);
    if (facts?.family !== family || other.plantedOn >= plantedOn) return false;
    const isPerennial = facts.life === 'perennial';
    if (other.archivedOn && other.archivedOn <= plantedOn)
      return (isPerennial ? other.archivedOn : other.plantedOn) >= rotationStartsOn(plantedOn);
    // An annual that was never archived is gone all the same; a standing tree is not rotated.
    return (
      !isPerennial &&
      other.plantedOn >= rotationStartsOn(plantedOn) &&
      other.plantedOn <= addDays(plantedOn, -SAME_SEASON_DAYS)
    );
  };
  return others.filter(counts).sort((a, b) => (a.plantedOn < b.plantedOn ? 1 : -1))[0];
}
