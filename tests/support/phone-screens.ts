import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

/** What React and the app complain of. A screen that throws, or cannot load, ends up here. */
export function watchComplaints(): string[] {
  const complaints: string[] = [];
  const note = (...parts: unknown[]) => {
    const text = parts.map((it) => (it instanceof Error ? it.stack : String(it))).join(' ');
    // The database answers when it likes, so its updates are outside act().
    if (!/act\(/.test(text)) complaints.push(text.slice(0, 2000));
  };
  beforeEach(() => {
    complaints.length = 0;
    jest.spyOn(console, 'error').mockImplementation(note);
    jest.spyOn(console, 'warn').mockImplementation(note);
  });
  return complaints;
}

/** Errors hold only words: one that holds a rendered tree can take Jest minutes to print. */
export async function until(what: string, isDone: () => boolean, complaints: string[]) {
  const missing = new Error(`Never saw ${what}`);
  const check = () => {
    if (complaints.length === 0 && !isDone()) throw missing;
  };
  await waitFor(check, { timeout: 5000, onTimeout: () => missing });
  if (complaints.length > 0) throw new Error(complaints.join('\n'));
}

export const tap = (element: Parameters<typeof fireEvent.press>[0]) =>
  fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0, timestamp: performance.now() } });

type Rendered = string | null | { type: string; children: Rendered[] | null };

/** A browser shows text that stands outside a Text. A phone refuses it. */
export function strayTexts(nodes: Rendered[] = [screen.toJSON()].flat()): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return node;
    return !node || /Text/.test(node.type) ? [] : strayTexts(node.children ?? []);
  });
}
