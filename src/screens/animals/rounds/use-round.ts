import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { Refusal } from '@/core/refusal';
import { startRound, type Keep } from '@/engine/animals/rounds';
import { roundDraft, type Stop } from '@/store/livestock/rounds';
import { choose } from '@/ui/overlays';
import { useEngine } from '../../shared/engine-context';
import { saveFailed } from '../../shared/use-action';

export interface RoundRules {
  /** Tells this round from any other, for what was typed and not yet confirmed. */
  key: string;
  keep: Keep;
  /** A question, if the number looks like a slip. */
  doubt: (stop: Stop, value: number) => Promise<string | null>;
}

export interface RoundStart {
  stops: Stop[];
  draft: Awaited<ReturnType<typeof roundDraft.read>>;
}

interface Cursor {
  /** Past the last stop once the round is through. */
  index: number;
  value: number | null;
  error?: string;
}

/** An unconfirmed number is stored once typing pauses, so that it never holds up a confirmed one. */
const PAUSE_MS = 400;

function firstCursor({ stops, draft }: RoundStart, key: string): Cursor {
  const typedAt = draft?.round === key ? stops.findIndex((it) => it.id === draft.animalId) : -1;
  if (draft && typedAt >= 0) return { index: typedAt, value: draft.value };
  const open = stops.findIndex((it) => it.kept === null);
  return { index: open < 0 ? stops.length : open, value: null };
}

export function useRound(start: RoundStart, { key, keep, doubt }: RoundRules) {
  const engine = useEngine();
  const [round] = useState(() => startRound(engine, keep));
  const [stops, setStops] = useState(start.stops);
  const [cursor, setCursor] = useState(() => firstCursor(start, key));
  const pending = useRef(Promise.resolve(true));
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const current = stops[cursor.index];

  const remember = (animalId: string, value: number | null) =>
    roundDraft.write(engine.db, value ? { round: key, animalId, value } : null).catch(console.warn);

  /** Whether it was stored. If not, the cursor returns to the number. */
  async function store(stop: Stop, { index, value }: Cursor & { value: number }) {
    const back = (error?: string) => (setCursor({ index, value, error }), false);
    try {
      const question = value > 0 && (await doubt(stop, value));
      if (question && (await choose(question, [t`Correct it`, t`Keep it`])) !== 1) {
        setCursor({ index, value: null });
        await remember(stop.id, null);
        return false;
      }
      await round.keep(stop.id, value);
      setStops((all) => all.map((it, at) => (at === index ? { ...it, kept: value || null } : it)));
      return true;
    } catch (error) {
      const refused = error instanceof Refusal && error.problems[0]?.message;
      return back(refused ? i18n._(refused) : saveFailed(error));
    }
  }

  /**
   * The cursor moves before the number is stored, so that a quick typist's next digits are the
   * next animal's. Resolves, once all that was typed is settled, to whether the last was stored.
   */
  function goTo(index: number): Promise<boolean> {
    const { value } = cursor;
    clearTimeout(pause.current);
    setCursor({ index, value: null });
    if (!current || value === null) return pending.current.then(() => true);
    pending.current = pending.current.then(() => store(current, { ...cursor, value }));
    return pending.current;
  }

  function type(value: number | null) {
    setCursor({ index: cursor.index, value });
    clearTimeout(pause.current);
    if (current) pause.current = setTimeout(() => remember(current.id, value), PAUSE_MS);
  }

  return { stops, cursor, current, goTo, type, count: round.count, undo: round.undo };
}
