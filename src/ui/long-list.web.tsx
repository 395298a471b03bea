import {
  memo,
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { BELOW_FOLD_MS } from './below-fold';
import type { LongListProps } from './long-list';
import { View } from './primitives';

/** What a row that was never drawn is taken to need. */
const USUAL_ROW = 62;
const AHEAD_PX = 500;

function spanWithin(heights: number[], top: number, bottom: number) {
  let [from, y] = [0, 0];
  while (y + (heights[from] ?? USUAL_ROW) <= top) y += heights[from++] ?? USUAL_ROW;
  let to = from;
  while (y < bottom) y += heights[to++] ?? USUAL_ROW;
  return { from, to };
}

function heightOf(heights: number[], from: number, to: number): number {
  let sum = 0;
  for (let index = from; index < to; index++) sum += heights[index] ?? USUAL_ROW;
  return sum;
}

function AnyCell<Item>({ list, index }: { list: LongListProps<Item>; index: number }) {
  const item = list.items[index];
  return (
    <div className="box" data-row={index}>
      {item && list.draw(item, index)}
    </div>
  );
}
/** Rows that are about to be replaced are not worth drawing again. */
const Cell = memo(
  AnyCell,
  (was, { list, index }) =>
    was.index === index &&
    (was.list === list || (list.isStale && was.list.items[index] === list.items[index])),
) as typeof AnyCell;

/**
 * FlashList leaves its rows in any order in the page, which Tab and screen readers then follow.
 * These stand in order and lay themselves out. Those past the fold are drawn a moment later.
 */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>) {
  const { items, header, footer, follow, onNearEnd, style } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [heights] = useState<number[]>([]);
  const [span, setSpan] = useState({ from: 0, to: 0, fold: 0 });
  const earlier = useDeferredValue(props);
  const [from, to] = [Math.min(span.from, items.length), Math.min(span.to, items.length)];

  /** Null while the list is on a covered screen. */
  function measure() {
    const [outer, inner] = [scroller.current, rows.current];
    if (!outer || !inner || outer.closest('[aria-hidden=true]')) return null;
    for (const row of inner.querySelectorAll<HTMLElement>('[data-row]'))
      heights[Number(row.dataset.row)] = row.offsetHeight;
    return { outer, top: outer.scrollTop - inner.offsetTop, height: outer.clientHeight };
  }

  function fill(ahead: number) {
    const view = measure();
    if (!view) return;
    const next = spanWithin(heights, view.top - ahead, view.top + view.height + ahead);
    const fold = spanWithin(heights, view.top, view.top + view.height).to;
    if (next.from < span.from || next.to > span.to) setSpan({ ...next, fold });
    if (ahead > 0 && next.to >= items.length) onNearEnd?.();
  }
  const refill = useEffectEvent(fill);

  const centre = useEffectEvent((index: number) => {
    const view = measure();
    const middle = heightOf(heights, 0, index) + (heights[index] ?? USUAL_ROW) / 2;
    view?.outer.scrollBy(0, middle - view.top - view.height / 2);
  });
  useLayoutEffect(() => void (follow && centre(follow)), [follow]);
  useLayoutEffect(() => refill(0), [items, follow]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const resized = new ResizeObserver(() => {
      refill(0);
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => refill(AHEAD_PX)), BELOW_FOLD_MS);
    });
    for (const box of [scroller.current, rows.current?.parentElement])
      if (box) resized.observe(box);
    return () => {
      resized.disconnect();
      clearTimeout(timer);
    };
  }, []);

  // Keyed by record, so that a tap on a row that has just moved never lands on another.
  const cells = new Map<string, ReactElement>();
  for (let index = from; index < to; index++) {
    const list = index < span.fold ? props : earlier;
    const id = list.items[index]?.id;
    if (id !== undefined && !cells.has(id)) cells.set(id, <Cell key={id} {...{ list, index }} />);
  }
  return (
    <div ref={scroller} onScroll={() => fill(AHEAD_PX)} style={scrolling}>
      <View style={style}>
        {header}
        <div ref={rows}>
          <div style={{ height: heightOf(heights, 0, from) }} />
          {[...cells.values()]}
          <div style={{ height: heightOf(heights, to, items.length) }} />
        </div>
        {footer}
      </View>
    </div>
  );
}

const scrolling = { flex: 1, minHeight: 0, overflowX: 'hidden', overflowY: 'auto' } as const;
