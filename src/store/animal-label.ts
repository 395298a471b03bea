import { sql } from 'kysely';

/** What an animal is called in a row. One that shares its name with another also shows its tag. */
export const animalLabelSql = (animal = 'animal'): string => `coalesce(
  (select ${animal}.name || ' (' || ${animal}.tag || ')' from animal namesake
   where namesake.sortKey = ${animal}.sortKey and namesake.id <> ${animal}.id limit 1),
  ${animal}.name, ${animal}.tag)`;

/** For a query that holds the table `animal` under that name. */
export const shownAs = sql.raw<string>(animalLabelSql());
