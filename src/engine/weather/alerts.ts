import { t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { speciesKeys } from '@/core/encyclopedia/search';
import { compareKeys, sortKey } from '@/core/text';
import {
  findAlerts,
  findGroundFrost,
  harmedBy,
  type Warning,
  type WeatherAlert,
} from '@/core/weather/alerts';
import { loadEncyclopedia, loadFacts } from '@/i18n/encyclopedia/load';
import { joinFacts } from '@/i18n/format';
import type { Db } from '@/store/connection';
import { isAnyWithoutSpecies } from '@/store/growing';
import { listOutside } from '@/store/outdoor-plants';
import { readWeather } from '@/store/weather';
import type { Engine } from '../engine';
import { alertAdvice, alertTitle } from './wording';

export type WithTender<Spell> = Spell & { tender: Awaited<ReturnType<typeof listOutside>> };

async function withTender<Spell extends Warning>(db: Db, spell: Spell, today: Day) {
  const harmed = harmedBy(spell);
  // Its texts are much larger than its figures, and are needed only for their names.
  const load =
    harmed.length > 0 && ((await isAnyWithoutSpecies(db)) ? loadEncyclopedia : loadFacts);
  // An alert must come even when the encyclopedia cannot be loaded.
  const facts = load && (await load().catch(() => null));
  const species = facts ? [...facts.plants.values()].filter((it) => harmed.includes(it.frost)) : [];
  const tender = species.length > 0 ? await listOutside(db, speciesKeys(species), today) : [];
  return { ...spell, tender: tender.sort((a, b) => compareKeys(sortKey(a.name), sortKey(b.name))) };
}

/** The cached weather with its alerts, and the hint of ground frost where it threatens a plant. */
export async function readOutlook(db: Db, now: number, today: Day) {
  const cache = await readWeather(db);
  const hours = cache.forecast?.hours ?? [];
  const alerts = await Promise.all(findAlerts(hours, now).map((it) => withTender(db, it, today)));
  const cold = findGroundFrost(hours, now);
  const hint = cold && (await withTender(db, cold, today));
  return { ...cache, alerts, groundFrost: hint?.tender.length ? hint : null };
}

export interface WordedAlert extends WeatherAlert {
  /** The text of a notification that is delivered on the given day. */
  describe(readOn: Day): { title: string; body: string };
}

/** The alerts that the cached forecast holds now, soonest first. */
export async function readAlerts(engine: Engine): Promise<WordedAlert[]> {
  const { alerts, forecast } = await readOutlook(
    engine.db,
    engine.device.clock.now(),
    engine.today(),
  );
  return alerts.map(({ tender, ...alert }) => ({
    ...alert,
    describe: (readOn) => ({
      title: alertTitle(engine, alert, readOn),
      body: joinFacts(
        forecast?.isSample && t`Sample forecast, not real weather`,
        alertAdvice(alert.kind, tender),
      ),
    }),
  }));
}
