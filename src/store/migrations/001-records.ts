const owner = (table: string) => `references ${table} on delete cascade`;
const link = (table: string) => `references ${table} on delete set null`;
const notesIndex = (table: string) =>
  `create index ${table}Notes on ${table} (id, notesKey) where notesKey is not null;`;

/** Only what users entered. Totals, tasks and their triggers are in ../derived. */
export const records = `
create table setting (key text primary key, value text not null) without rowid;
create table localState (key text primary key, value text not null);

create table bed (
  id text primary key, name text not null, cover text not null,
  sortKey text not null, nameKey text not null
) without rowid;
create index bedByName on bed (nameKey);
create index bedInOrder on bed (sortKey);

create table plant (
  id text primary key, name text not null, speciesId text, bedId text ${link('bed')},
  plantedOn text not null, waterEveryDays integer, winterWaterEveryDays integer, harvestOn text,
  soilType text, soilPhTarget real, soilNotes text, notes text, photo text, archivedOn text,
  planned integer not null default 0,
  createdAt text not null, updatedAt text not null,
  sortKey text not null, searchKey text not null, notesKey text
) without rowid;
create index plantInOrder on plant (sortKey, id, searchKey, archivedOn);
create index plantByBed on plant (bedId, sortKey);
create index plantBySpecies on plant (speciesId) where speciesId is not null and archivedOn is null;
create index plantArchived on plant (archivedOn) where archivedOn is not null;
create index plantPhotos on plant (photo) where photo is not null;

create table plantMove (
  id text primary key, plantId text not null ${owner('plant')},
  date text not null, fromBedId text ${link('bed')}
) without rowid;
create index plantMoveByPlant on plantMove (plantId, date);
create index plantMoveByBed on plantMove (fromBedId) where fromBedId is not null;

create table watering (
  id text primary key, plantId text not null ${owner('plant')},
  date text not null, time text, amountL real, byRain integer not null
) without rowid;
create index wateringByPlant on watering (plantId, date);

create table animalGroup (
  id text primary key, name text not null, sortKey text not null, nameKey text not null
) without rowid;
create index animalGroupInOrder on animalGroup (sortKey);

create table animal (
  id text primary key, name text, tag text, species text not null, breed text, sex text not null,
  birthDate text,
  motherId text ${link('animal')} deferrable initially deferred,
  fatherId text ${link('animal')} deferrable initially deferred,
  status text not null, leftOn text, groupId text ${link('animalGroup')},
  isFlock integer not null, photo text, notes text,
  createdAt text not null, updatedAt text not null,
  sortKey text not null, searchKey text not null, tagKey text, notesKey text
) without rowid;
create index animalInOrder on animal (sortKey, id, searchKey, species, sex, status);
create index animalByPresence on animal
  (status in ('sold', 'deceased'), sortKey, id, searchKey, species, sex, status, groupId);
create index animalBySpecies on animal (species, status in ('sold', 'deceased'), sortKey, id, searchKey, status);
create index animalBySex on animal (species, sex, sortKey, id, searchKey, status);
create index animalByStatus on animal (status, sortKey, id, searchKey, species);
create index animalByMother on animal (motherId) where motherId is not null;
create index animalByFather on animal (fatherId) where fatherId is not null;
create index animalByBirth on animal (birthDate, motherId) where motherId is not null;
create index animalByGroup on animal (groupId, status in ('sold', 'deceased'), sortKey, id, searchKey) where groupId is not null;
create index animalByTag on animal (tagKey) where tagKey is not null;
create index animalPhotos on animal (photo) where photo is not null;

create table flockChange (
  id text primary key, animalId text not null ${owner('animal')},
  date text not null, reason text not null, head integer not null, notes text
) without rowid;
create index flockChangeByAnimal on flockChange (animalId, date, id, reason, head);

create table healthEvent (
  id text primary key, animalId text ${link('animal')},
  animalName text, animalTag text, animalSpecies text,
  type text not null, date text not null, name text not null, nextDueOn text, notes text,
  batchId text, reason text, lotNumber text, dose real, doseUnit text, route text,
  doseCount integer, doseEveryDays real,
  givenBy text, vet text, supplier text, purchaseProof text,
  meatWithdrawalDays integer, milkWithdrawalDays integer, eggsWithdrawalDays integer,
  nameKey text not null, notesKey text
) without rowid;
create index healthEventByAnimal on healthEvent (animalId, date);
create index medicineByDate on healthEvent (date, coalesce(batchId, id))
  where type in ('vaccination', 'treatment');
create index healthEventByBatch on healthEvent (batchId) where batchId is not null;

create table dose (
  id text primary key, healthEventId text not null ${owner('healthEvent')}, date text not null
) without rowid;
create index doseByEvent on dose (healthEventId, date);

create table feeding (
  id text primary key, animalId text not null ${owner('animal')},
  feed text not null, amount real not null, unit text not null, times text not null,
  active integer not null, batchId text
) without rowid;
create index feedingByAnimal on feeding (animalId);
create index feedingByBatch on feeding (batchId) where batchId is not null;

create table vetVisit (
  id text primary key, animalId text not null ${owner('animal')},
  date text not null, time text not null, reason text not null, done integer not null,
  batchId text, notesKey text
) without rowid;
create index vetVisitByAnimal on vetVisit (animalId, date);
create index vetVisitByBatch on vetVisit (batchId) where batchId is not null;

create table weighing (
  id text primary key, animalId text not null ${owner('animal')},
  date text not null, weight real not null, unit text not null
) without rowid;
create index weighingByAnimal on weighing (animalId, date);

create table breeding (
  id text primary key, animalId text not null ${owner('animal')},
  type text not null, date text not null, sireId text ${link('animal')}, sireName text,
  count integer, termDays integer, cycleDays integer, notes text, batchId text, notesKey text
) without rowid;
create index breedingByAnimal on breeding (animalId, date);
create index breedingByBatch on breeding (batchId) where batchId is not null;
create index breedingBySire on breeding (sireId) where sireId is not null;

create table movement (
  id text primary key, animalId text ${link('animal')},
  animalName text, animalTag text, animalSpecies text,
  direction text not null, date text not null, holding text, notes text, notesKey text
) without rowid;
create index movementByDate on movement (date);
create index movementByAnimal on movement (animalId, date);

create table production (
  id text primary key, date text not null, type text not null,
  quantity real not null, unit text not null,
  animalId text ${link('animal')}, plantId text ${link('plant')},
  groupId text ${link('animalGroup')},
  sourceName text, milking text, withheld integer not null, note text, notesKey text
) without rowid;
create index productionByDate on production (date);
create index productionByAnimal on production (animalId, date, id, type, quantity, unit, milking, withheld)
  where animalId is not null;
create index productionByPlant on production (plantId, date) where plantId is not null;
create index productionByGroup on production (groupId, date) where groupId is not null;

create table customTask (
  id text primary key, title text not null, dueOn text not null, time text,
  plantId text ${owner('plant')}, bedId text ${owner('bed')},
  animalId text ${owner('animal')},
  repeatEvery integer, repeatUnit text not null, repeatFrom text not null, repeatMonths text,
  startOn text, done integer not null, notes text, notesKey text
) without rowid;
create index customTaskByPlant on customTask (plantId) where plantId is not null;
create index customTaskByBed on customTask (bedId) where bedId is not null;
create index customTaskByAnimal on customTask (animalId) where animalId is not null;
create index customTaskInOrder on customTask (done, dueOn);

create table taskDone (
  id text primary key, customTaskId text not null ${owner('customTask')}, date text not null
) without rowid;
create index taskDoneByTask on taskDone (customTaskId, date);

create table taskMark (
  id text primary key, kind text not null, refId text not null, dueOn text not null,
  doneOn text, snoozedToOn text
) without rowid;
create unique index taskMarkByTask on taskMark (refId, kind, dueOn);

create table journalEntry (
  id text primary key, plantId text ${owner('plant')}, animalId text ${owner('animal')},
  date text not null, notes text, photo text, notesKey text
) without rowid;
create index journalEntryByPlant on journalEntry (plantId, date) where plantId is not null;
create index journalEntryByAnimal on journalEntry (animalId, date) where animalId is not null;
create index journalEntryPhotos on journalEntry (photo) where photo is not null;

${['plant', 'animal', 'healthEvent', 'vetVisit', 'breeding', 'movement', 'production', 'customTask', 'journalEntry'].map(notesIndex).join('\n')}
`;
