import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { encodingQuestion, MustAsk } from '@/core/import/questions';

/**
 * A file's text, piece by piece. A byte-order mark names UTF-8 or UTF-16; any other file is strict
 * UTF-8 unless the user names its encoding. Nothing is guessed, so no name is garbled.
 */
export function textReader(head: Uint8Array, encoding = 'utf-8') {
  const decoder = new TextDecoder(getBOMEncoding(head) ?? encoding, { fatal: true });
  return (bytes: Uint8Array, isLast: boolean): string => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new MustAsk(encodingQuestion());
    }
  };
}

/** The first word that is not plain ASCII, as an encoding reads it: what the user chooses by. */
export function sampleIn(head: Uint8Array, encoding: string): string {
  const text = new TextDecoder(encoding).decode(head);
  const words = text.split(/[\s,;"|]+/).filter((word) => /[^ -~]/.test(word));
  return [...new Set(words)].slice(0, 2).join(' ').slice(0, 20);
}
