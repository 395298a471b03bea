/**
 * Finds where animals would be their own ancestors. `parents` holds two places for each animal: the
 * numbers of its mother and father, or 0 for none. Animals are numbered from 1.
 *
 * Each result is a line of descent whose last animal has the first as a parent, through the place
 * `closedBy`. Without those places no loop is left. The walk keeps its own stack, since a herd book
 * can be deeper than the call stack.
 */
export function* findLoops(parents: Int32Array): Generator<{ line: number[]; closedBy: number }> {
  const LONGEST_NAMED = 12;
  const count = parents.length / 2;
  const depthOf = new Int32Array(count);
  const tried = new Uint8Array(count);
  const DONE = -1;

  for (let start = 1; start < count; start++) {
    if (depthOf[start] !== 0) continue;
    const path = [start];
    depthOf[start] = 1;
    for (let animal = path.at(-1); animal !== undefined; animal = path.at(-1)) {
      const side = tried[animal] ?? 0;
      if (side === 2) {
        depthOf[animal] = DONE;
        path.pop();
        continue;
      }
      tried[animal] = side + 1;
      const place = 2 * animal + side;
      const parent = parents[place] ?? 0;
      const depth = depthOf[parent] ?? DONE;
      if (parent === 0 || depth === DONE) continue;
      if (depth === 0) depthOf[parent] = path.push(parent);
      else
        yield {
          line: path.slice(Math.max(depth - 1, path.length - LONGEST_NAMED)),
          closedBy: place,
        };
    }
  }
}
