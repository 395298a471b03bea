let lastTap = { key: '', at: -Infinity };

/**
 * For a button whose work is quicker than a finger, and which is there again for a second tap.
 * Buttons that take each other's place share a key.
 */
export function onceOnly(onPress: () => void, { key = '', withinMs = 400 } = {}) {
  return () => {
    const before = lastTap;
    lastTap = { key, at: performance.now() };
    if (before.key !== key || lastTap.at - before.at >= withinMs) onPress();
  };
}
