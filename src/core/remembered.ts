const MOST_REMEMBERED = 5000;

/** For a pure function of texts that repeat far more than they differ. Its memory is bounded. */
export function remembered<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(text, read(text));
    }
    return known.get(text) as Value;
  };
}
