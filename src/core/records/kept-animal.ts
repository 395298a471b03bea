import { species } from '../animals/species';
import { choice, link, optional, text } from './field';

/** For records that a keeper must hold after the animal is deleted: it then leaves its name here. */
export const keptAnimal = {
  animalId: optional(link('animal')),
  animalName: optional(text(40)),
  animalTag: optional(text(40)),
  animalSpecies: optional(choice(species)),
};
