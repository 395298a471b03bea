import { textReader } from './text';

const read = (bytes: number[], encoding?: string) => {
  const all = Uint8Array.from(bytes);
  const decode = textReader(all, encoding);
  return decode(all.subarray(0, 3), false) + decode(all.subarray(3), true);
};

test('text is decoded where the platform knows UTF-8 alone', () => {
  expect(() => new TextDecoder('utf-16le')).toThrow();
  expect(read([0x5a, 0x6f, 0xc3, 0xa9])).toBe('Zoé');
  expect(read([0xff, 0xfe, 0x5a, 0, 0x6f, 0, 0xe9, 0])).toBe('Zoé');
  expect(read([0x41, 0x79, 0xfe, 0x65], 'windows-1254')).toBe('Ayşe');
  expect(read([0xd2, 0xe5, 0xd1, 0xc9], 'windows-1256')).toBe('زهرة');
  expect(() => read([0x5a, 0x6f, 0xe9, 0x2c])).toThrow('encoding');
});
