import Svg, { Path } from 'react-native-svg';

export interface GlyphProps {
  path: string;
  color: string;
  size: number;
  mirrored?: boolean;
}

export const Glyph = ({ path, color, size, mirrored }: GlyphProps) => (
  <Svg
    width={size}
    height={size}
    viewBox="0 0 24 24"
    aria-hidden
    style={mirrored && { transform: [{ scaleX: -1 }] }}
  >
    <Path d={path} fill={color} />
  </Svg>
);
