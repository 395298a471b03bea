import * as v from 'valibot';
import type {
  AnimalFacts,
  AnimalText,
  DiseaseText,
  PlantFacts,
  PlantText,
  ProblemFacts,
  ProblemText,
} from '@/core/encyclopedia/entries';
import { languages } from '@/core/languages';

/** Ties a schema to the type that the app reads. The compiler adds the id and the English names. */
type Yields<Type> = v.GenericSchema<unknown, Omit<Type, 'id' | 'englishNames'>>;

const words = v.pipe(v.string(), v.regex(/^\S(.*\S)?$/, 'Empty, padded or broken over lines'));
const prose = v.pipe(words, v.minLength(20));
const within = (low: number, high: number) => v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const whole = (low: number, high: number) => v.pipe(within(low, high), v.integer());
const range = (end: v.GenericSchema<number>) =>
  v.pipe(
    v.strictTuple([end, end]),
    v.check(([low, high]) => low <= high, 'A range runs upwards'),
  );
const weeks = v.optional(range(whole(-26, 40)));
const ids = v.pipe(
  v.array(words),
  v.minLength(1),
  v.check((it) => new Set(it).size === it.length, 'Listed twice'),
);
const latin = v.pipe(v.string(), v.regex(/^[A-Z][a-z]+ \S/));
const named = { name: words, synonyms: v.array(words) };

const plantFacts = v.strictObject({
  botanical: latin,
  family: v.pipe(v.string(), v.regex(/^[A-Z][a-z]+aceae$/)),
  group: v.picklist(['vegetable', 'herb', 'fruit', 'nut', 'grain', 'fodder', 'greenManure']),
  life: v.picklist(['annual', 'biennial', 'perennial']),
  part: v.picklist(['root', 'leaf', 'flower', 'fruit']),
  sun: v.picklist(['full', 'partial', 'shade']),
  frost: v.picklist(['tender', 'halfHardy', 'hardy']),
  // The watering interval and the pH fill the plant form, and so keep within its limits.
  waterEveryDays: v.optional(whole(1, 60)),
  soilPh: range(within(3, 10)),
  harvest: v.optional(
    v.strictObject({ days: whole(5, 800), from: v.picklist(['sowing', 'transplanting']) }),
  ),
  spacingCm: v.optional(within(1, 2000)),
  depthCm: v.optional(within(0.1, 50)),
  weeks: v.optional(v.strictObject({ startIndoors: weeks, sow: weeks, plantOut: weeks })),
  autumnWeeks: weeks,
  repeatEveryDays: v.optional(whole(5, 60)),
  problems: ids,
}) satisfies Yields<PlantFacts>;

const plantText = v.strictObject({
  ...named,
  care: prose,
  sowing: prose,
  soil: prose,
  toxic: v.optional(prose),
}) satisfies Yields<PlantText>;

const animalFacts = v.strictObject({
  scientific: latin,
  temperatureC: range(within(34, 43)),
  weaningDays: v.optional(range(whole(14, 730))),
  pubertyMonths: range(within(1, 72)),
  diseases: ids,
}) satisfies Yields<AnimalFacts>;

const animalText = v.strictObject({
  ...named,
  care: prose,
  housing: prose,
  feeding: prose,
  breeding: prose,
  vaccination: prose,
}) satisfies Yields<AnimalText>;

const problemFacts = v.strictObject({
  kind: v.picklist(['disease', 'pest', 'disorder']),
}) satisfies Yields<ProblemFacts>;
const problemText = v.strictObject({
  name: words,
  signs: prose,
  remedy: prose,
}) satisfies Yields<ProblemText>;
const diseaseText = v.strictObject({
  name: words,
  signs: prose,
  vet: prose,
}) satisfies Yields<DiseaseText>;

const entry = (facts: v.ObjectEntries, text: v.GenericSchema<unknown, object>) =>
  v.strictObject({
    ...facts,
    text: v.pipe(
      v.strictObject(v.entriesFromList(languages, text)),
      v.check(
        (texts) => new Set(Object.values(texts).map((it) => 'toxic' in it)).size === 1,
        'A poison warning stands in every language or in none',
      ),
    ),
  });

const schemas = {
  plants: entry(plantFacts.entries, plantText),
  problems: entry(problemFacts.entries, problemText),
  animals: entry(animalFacts.entries, animalText),
  diseases: entry({}, diseaseText),
};

/** What is missing or malformed in an entry as its YAML file has it. */
export const faultsOf = (kind: keyof typeof schemas, written: unknown): string[] =>
  (v.safeParse(schemas[kind], written).issues ?? []).map(
    (issue) => `${v.getDotPath(issue)}: ${issue.message}`,
  );
