import type { SpeciesKeys } from '@/core/encyclopedia/search';
import type { Db } from './connection';
import { derivedTable, refreshTriggers, watch, type Projection } from './derived/projection';
import { listOf } from './records';

export interface GrowingRow {
  plantId: string;
  /** The species' id, or else the search key of the plant's name, which starts with a line break. */
  species: string;
  sortKey: string;
}

const insert = (condition: string) => `insert into growing
  select id, coalesce(speciesId, searchKey), sortKey from plant
  where archivedOn is null and ${condition}`;

/** The plants that are not archived, so that those of a few species are found without the rest. */
export const growing: Projection = {
  create: [
    derivedTable('growing', 'plantId text primary key, species text, sortKey text'),
    'create index growingBySpecies on growing (species, sortKey)',
  ],
  fill: [insert('true')],
  triggers: refreshTriggers(
    'growing',
    [watch('plant', 'id', ['speciesId', 'searchKey', 'sortKey', 'archivedOn'])],
    (id) => [`delete from growing where plantId = ${id}`, insert(`id = ${id}`)],
  ),
};

/** The values of `growing.species` that stand for these species. */
export const speciesList = ({ speciesIds, nameKeys }: SpeciesKeys) =>
  listOf([...speciesIds, ...nameKeys]);

export const isAnyWithoutSpecies = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('growing').select('plantId').where('species', '<', ' ').limit(1).execute())
    .length > 0;
