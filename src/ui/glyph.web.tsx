import type { GlyphProps } from './glyph';

// Plain SVG renders several times faster than react-native-svg's web shapes, and lists show many.
export const Glyph = ({ path, color, size, mirrored }: GlyphProps) => (
  <svg
    width={size}
    height={size}
    viewBox="0 0 24 24"
    aria-hidden
    style={{ flexShrink: 0, transform: mirrored ? 'scaleX(-1)' : undefined }}
  >
    <path d={path} fill={color} />
  </svg>
);
