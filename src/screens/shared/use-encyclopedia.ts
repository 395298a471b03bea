import { loadEncyclopedia, loadFacts } from '@/i18n/encyclopedia/load';
import { activeLanguage } from '@/i18n/language';
import { chunk, useLoaded } from './use-loaded';

export const encyclopediaChunk = () => chunk(`encyclopedia ${activeLanguage()}`, loadEncyclopedia);
export const factsChunk = () => chunk('facts', loadFacts);

/** Facts and text in the active language. Nothing is fetched while `enabled` is false. */
export const useEncyclopedia = (enabled = true) => useLoaded(encyclopediaChunk(), enabled);

/** The figures alone, which are a fraction of the size. */
export const useFacts = (enabled = true) => useLoaded(factsChunk(), enabled);

/** Undefined while it loads, and for a plant with no species or one that this release lacks. */
export const usePlantEntry = (speciesId: string | null | undefined) =>
  useEncyclopedia(Boolean(speciesId)).data?.plants.get(speciesId ?? '');
