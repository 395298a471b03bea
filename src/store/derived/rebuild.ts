import { sql } from 'kysely';
import { runScript, type Db } from '../connection';
import { DERIVED_MARK, type Trigger } from './projection';
import { projections } from './projections';

const createTrigger = ({ event, view, when, statements }: Trigger, index: number) =>
  `${view ? `create view ${view} as select null id;` : ''}
   create trigger keep${index} ${event} ${when ? `when ${when}` : ''}
   begin ${statements.join('; ')}; end`;

const definition = () => [
  ...projections.flatMap((it) => [...it.create, ...it.fill]),
  ...projections.flatMap((it) => it.triggers).map(createTrigger),
];

const DEFINITION_KEY = 'derivedDefinition';

/** Makes bulk writes quick. `buildDerived` must follow within the same transaction. */
export async function dropDerived(db: Db): Promise<void> {
  const { rows } = await sql<{ type: string; name: string }>`
    select type, name from sqlite_schema
    where type in ('trigger', 'view') or (type = 'table' and instr(sql, ${DERIVED_MARK}))
    order by type desc`.execute(db);
  await runScript(db, rows.map(({ type, name }) => `drop ${type} if exists ${name};`).join(''));
}

export async function buildDerived(db: Db): Promise<void> {
  const statements = definition();
  await runScript(db, statements.join(';\n'));
  await db
    .replaceInto('localState')
    .values({ key: DEFINITION_KEY, value: statements.join(';') })
    .execute();
}

/** Derived tables need no migration: they are built again whenever their definition differs. */
export async function isDerivedCurrent(db: Db): Promise<boolean> {
  const stored = await db
    .selectFrom('localState')
    .select('key')
    .where('key', '=', DEFINITION_KEY)
    .where('value', '=', definition().join(';'))
    .executeTakeFirst();
  return stored !== undefined;
}
