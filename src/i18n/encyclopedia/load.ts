import type {
  AnimalFacts,
  AnimalText,
  DiseaseText,
  Encyclopedia,
  Facts,
  PlantFacts,
  PlantText,
  ProblemFacts,
  ProblemText,
} from '@/core/encyclopedia/entries';
import type { Language } from '@/core/languages';
import { activeLanguage } from '../language';

type ById<Value> = Record<string, Value>;

interface CompiledFacts {
  plants: ById<PlantFacts>;
  animals: ById<AnimalFacts>;
  problems: ById<ProblemFacts>;
  diseases: ById<{ id: string }>;
}

interface CompiledTexts {
  plants: ById<PlantText>;
  animals: ById<AnimalText>;
  problems: ById<ProblemText>;
  diseases: ById<DiseaseText>;
}

// Each import is a chunk of its own, fetched when first needed.
const texts = {
  en: () => import('./en.content'),
  es: () => import('./es.content'),
  fr: () => import('./fr.content'),
  de: () => import('./de.content'),
  pt: () => import('./pt.content'),
  it: () => import('./it.content'),
  tr: () => import('./tr.content'),
  ar: () => import('./ar.content'),
};

const compiledFacts = async () =>
  (await import('./facts.content')).compiledContent as CompiledFacts;

const byId = <Entry extends { id: string }>(entries: Entry[]) =>
  new Map(entries.map((entry) => [entry.id, entry]));

let facts: Facts | undefined;
const loaded = new Map<Language, Encyclopedia>();

/** The figures alone, without any language's text. */
export async function loadFacts(): Promise<Facts> {
  const { plants, animals, problems } = await compiledFacts();
  return (facts ??= {
    plants: byId(Object.values(plants)),
    animals: byId(Object.values(animals)),
    problems: byId(Object.values(problems)),
  });
}

export async function loadEncyclopedia(language = activeLanguage()): Promise<Encyclopedia> {
  const [all, { compiledContent }] = await Promise.all([compiledFacts(), texts[language]()]);
  const text = compiledContent as CompiledTexts;
  const { compare } = new Intl.Collator(language);
  const join = <Fact extends { id: string }, Text extends { name: string }>(
    figures: ById<Fact>,
    words: ById<Text>,
  ) =>
    byId(
      Object.values(figures)
        .map((fact) => ({ ...fact, ...(words[fact.id] as Text) }))
        .sort((a, b) => compare(a.name, b.name)),
    );
  const encyclopedia = loaded.get(language) ?? {
    plants: join(all.plants, text.plants),
    animals: join(all.animals, text.animals),
    problems: join(all.problems, text.problems),
    diseases: join(all.diseases, text.diseases),
  };
  loaded.set(language, encyclopedia);
  return encyclopedia;
}
