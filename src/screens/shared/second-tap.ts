import type { Tap } from '@/ui/primitives';

/** Wider than a finger wanders between two taps, and narrower than a button. */
const SAME_SPOT = 32;

let taken: Tap = { x: 0, y: 0, atMs: -Infinity };

/**
 * For a button whose work is quicker than a finger. The second half of a double tap lands on it
 * again, or on the button that has moved into its place. A tap anywhere else always counts.
 */
export function onceOnly(onPress: () => void, withinMs = 400) {
  return (tap: Tap) => {
    const isSameSpot = Math.hypot(tap.x - taken.x, tap.y - taken.y) < SAME_SPOT;
    if (isSameSpot && tap.atMs - taken.atMs < withinMs) return;
    taken = tap;
    onPress();
  };
}
