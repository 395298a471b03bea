import type { Time } from '../days';

/** One daily notification at `from`, for every feeding up to and with `to`. */
export interface FeedingRound {
  from: Time;
  to: Time;
}

const minutesOf = (time: Time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function roundsWithin(times: Time[], spanMinutes: number): FeedingRound[] {
  const rounds: FeedingRound[] = [];
  for (const time of times) {
    const last = rounds.at(-1);
    if (last && minutesOf(time) - minutesOf(last.from) <= spanMinutes) last.to = time;
    else rounds.push({ from: time, to: time });
  }
  return rounds;
}

/** Past the room, neighbouring times merge into the earlier, over the shortest span that fits. */
export function planFeeding(times: readonly Time[], room: number): FeedingRound[] {
  const sorted = [...times].sort();
  for (let spanMinutes = 0; ; spanMinutes++) {
    const rounds = roundsWithin(sorted, spanMinutes);
    if (rounds.length <= room) return rounds;
  }
}
