const DOUBLE_TAP_MS = 400;
let lastTapAt = -Infinity;

/** For a button whose work is quicker than a finger, and which is there again for a second tap. */
export function onceOnly(onPress: () => void) {
  return () => {
    const before = lastTapAt;
    lastTapAt = performance.now();
    if (lastTapAt - before >= DOUBLE_TAP_MS) onPress();
  };
}
