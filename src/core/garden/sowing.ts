import { addDays, daysBetween, laterDay, type Day } from '../days';
import type { PlantFacts, Range } from '../encyclopedia/entries';
import { seasonIn, type Season } from './season';

/** The ways to start a crop. */
export const starts = ['startIndoors', 'sow', 'plantOut'] as const;
export type Start = (typeof starts)[number];
export type Stage = Start | 'harvest';

/** Both ends included. */
export interface Span {
  from: Day;
  to: Day;
}
export interface Window<Of extends Stage = Stage> extends Span {
  stage: Of;
}

export type Crop = Pick<PlantFacts, 'life' | 'frost' | 'harvest' | 'weeks' | 'autumnWeeks'>;

/** Hardy crops grow for this long after the first frost, and again this long before the last. */
const SHOULDER_DAYS = 28;
/** A figure this high is for a crop that stands through winter, and already counts it. */
const WINTERED_DAYS = 180;
/** A season without frost that is this long has no end. */
const ALL_YEAR_DAYS = 350;

/** The encyclopedia's weeks are for a garden with up to this many days between its frosts. */
const TEMPERATE_DAYS = 182;
/** From this week after the last frost, what stands frost is sown for the autumn. */
const SUMMER_WEEK = 6;

/** Harvests that lie closer than this run into each other. */
const HARVEST_GAP_DAYS = 14;

const earlierDay = (a: Day, b: Day) => (a < b ? a : b);
const weeksFrom = (day: Day, [low, high]: Range): Span => ({
  from: addDays(day, low * 7),
  to: addDays(day, high * 7),
});
export const overlaps = (a: Span, b: Span): boolean => a.from <= b.to && b.from <= a.to;

/** The days that a seedling spends indoors. */
function nurseryDays({ weeks }: Crop): number {
  const { startIndoors, plantOut } = weeks ?? {};
  return startIndoors && plantOut ? (plantOut[0] - startIndoors[0]) * 7 : 0;
}

/** Days to harvest for a crop started this way. Without a way, the encyclopedia's own figure. */
export function daysToHarvest(crop: Crop, start?: Start | null): number | null {
  if (!crop.harvest) return null;
  const { days, from } = crop.harvest;
  if (from === 'transplanting')
    return start && start !== 'plantOut' ? days + nurseryDays(crop) : days;
  // Seedlings lose about half of their head start when they are moved.
  return start === 'plantOut' ? days - Math.round(Math.min(nurseryDays(crop), days) / 2) : days;
}

const autumnStart = ({ weeks }: Crop): Start =>
  weeks?.plantOut && !weeks.sow ? 'plantOut' : 'sow';

/** In a longer season a tender crop can be started for longer, and sowings for autumn come later. */
function weeksInSeason(crop: Crop, stage: Start, days: number): Range[] {
  if (!crop.weeks?.[stage]) return [];
  const [low, high] = crop.weeks[stage];
  const extra = Math.floor((days - TEMPERATE_DAYS) / 7);
  if (extra <= 0 || crop.life === 'perennial') return [[low, high]];
  if (crop.frost === 'tender') return [[low, high + extra]];
  const summer = SUMMER_WEEK - (stage === 'startIndoors' ? nurseryDays(crop) / 7 : 0);
  if (high <= summer) return [[low, high]];
  const forAutumn: Range = [Math.max(low, summer) + extra, high + extra];
  return low < summer ? [[low, high], forAutumn] : [forAutumn];
}

/** Counted from the frost dates. What frost kills must ripen before it comes. */
function withFrost(crop: Crop, startsOn: Day, endsOn: Day): Window<Start>[] {
  if (crop.frost === 'tender' && crop.life === 'perennial') return [];
  const windows = starts.flatMap((stage) => {
    const ranges = weeksInSeason(crop, stage, daysBetween(startsOn, endsOn));
    return ranges.map((range) => ({ stage, ...weeksFrom(startsOn, range) }));
  });
  if (crop.autumnWeeks)
    windows.push({ stage: autumnStart(crop), ...weeksFrom(endsOn, crop.autumnWeeks) });
  if (crop.frost !== 'tender') return windows;
  const ripening = windows
    .map((it) => ({
      ...it,
      to: earlierDay(it.to, addDays(endsOn, -(daysToHarvest(crop, it.stage) ?? 0))),
    }))
    .filter((it) => it.from <= it.to);
  return ripening.some((it) => it.stage !== 'startIndoors') ? ripening : [];
}

/** Nothing waits for a frost: a crop can start whenever it still ripens within the season. */
function withoutFrost(crop: Crop, startsOn: Day, endsOn: Day): Window<Start>[] {
  const length = daysBetween(startsOn, endsOn);
  const stages = crop.weeks ? starts.filter((it) => crop.weeks?.[it]) : [autumnStart(crop)];
  return stages.flatMap((stage) => {
    const days = daysToHarvest(crop, stage) ?? length / 2;
    const from = addDays(startsOn, stage === 'startIndoors' ? -nurseryDays(crop) : 0);
    if (length >= ALL_YEAR_DAYS) return { stage, from, to: addDays(from, 365) };
    const to = addDays(endsOn, -Math.round(days));
    return from <= to ? { stage, from, to } : [];
  });
}

/** The next time of year in which nothing grows outdoors, where the winter is long enough for one. */
function restAfter(season: Season, day: Day): Span | undefined {
  if (!season.hasFrost) return undefined;
  return [-2, -1, 0, 1]
    .map((offset) => Number(day.slice(0, 4)) + offset)
    .map((year) => ({
      from: addDays(seasonIn(season, year).endsOn, SHOULDER_DAYS),
      to: addDays(seasonIn(season, year + 1).startsOn, -SHOULDER_DAYS),
    }))
    .find((rest) => rest.from < rest.to && day < rest.to);
}

/**
 * When what is started on a day first ripens. With a season, an autumn sowing rests through winter,
 * and a perennial that would ripen after the first frost bears in the next year.
 */
export function ripeOn(
  crop: Crop,
  day: Day,
  start?: Start | null,
  season?: Season | null,
): Day | null {
  const days = daysToHarvest(crop, start);
  if (days === null) return null;
  const plain = addDays(day, days);
  const mayRest =
    start !== 'startIndoors' && crop.weeks && crop.autumnWeeks && days < WINTERED_DAYS;
  const rest = season && mayRest && restAfter(season, day);
  // What goes in towards the end of winter is a spring sowing, which the figure is for.
  if (!rest || daysBetween(rest.from, day) > daysBetween(day, rest.to)) return plain;
  if (crop.life === 'perennial')
    return plain > addDays(rest.from, -SHOULDER_DAYS) ? addDays(rest.to, days) : plain;
  return plain > rest.from
    ? addDays(rest.to, days - Math.max(0, daysBetween(day, rest.from)))
    : plain;
}

function harvestOf(crop: Crop, { stage, ...span }: Window<Start>, season: Season): Window[] {
  if (stage === 'startIndoors') return [];
  const [from, to] = [span.from, span.to].map((day) => ripeOn(crop, day, stage, season));
  if (!from || !to) return [];
  // A window's last sowings may miss the autumn in which its first ones ripen.
  const lastOn = addDays(from, daysBetween(span.from, span.to));
  return [{ stage: 'harvest', from, to: earlierDay(to, lastOn) }];
}

function startsIn(crop: Crop, season: Season, span: Span): Window<Start>[] {
  const all: Window<Start>[] = [];
  const lastYear = Number(span.to.slice(0, 4)) + 1;
  for (let year = Number(span.from.slice(0, 4)) - 2; year <= lastYear; year++) {
    const { startsOn, endsOn } = seasonIn(season, year);
    all.push(...(season.hasFrost ? withFrost : withoutFrost)(crop, startsOn, endsOn));
  }
  return all;
}

/** Those that touch a span, earliest first. Windows of one stage that meet are joined. */
function joinedIn<It extends Window>(span: Span, all: It[]): It[] {
  const joined: It[] = [];
  for (const window of all.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const gap = window.stage === 'harvest' ? HARVEST_GAP_DAYS : 0;
    const open = joined.find(
      (it) => it.stage === window.stage && it.to >= addDays(window.from, -gap),
    );
    if (open) open.to = laterDay(open.to, window.to);
    else joined.push({ ...window });
  }
  return joined.filter((it) => overlaps(it, span));
}

/** When to start a crop and when to harvest it, as far as that touches a span. */
export function windowsOf(crop: Crop, season: Season, span: Span): Window[] {
  const windows = startsIn(crop, season, span);
  return joinedIn(span, [...windows, ...windows.flatMap((it) => harvestOf(crop, it, season))]);
}

/** The ways in which a crop can be started within the seven days from today. */
export function startsThisWeek(crop: Crop, season: Season, today: Day) {
  const week = { from: today, to: addDays(today, 6) };
  return joinedIn(week, startsIn(crop, season, week));
}
