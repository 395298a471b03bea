import { Image } from 'react-native';
import { isRtl } from '@/i18n/language';
import { iconPaths, type IconName } from './icon-paths';
import { View } from './primitives';
import { Path, Svg } from './shapes';
import { useTheme, type Tone } from './theme';

function Glyph({
  path,
  color,
  size,
  mirrored,
}: {
  path: string;
  color: string;
  size: number;
  mirrored?: boolean;
}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={path} fill={color} transform={mirrored ? 'matrix(-1 0 0 1 24 0)' : undefined} />
    </Svg>
  );
}

const arrows: IconName[] = ['back', 'next', 'previous'];

export const Icon = ({
  name,
  color,
  size = 24,
}: {
  name: IconName;
  color: string;
  size?: number;
}) => (
  <Glyph
    path={iconPaths[name]}
    color={color}
    size={size}
    mirrored={isRtl() && arrows.includes(name)}
  />
);

/** An icon's name, or a path of its own on the same 24 by 24 grid. */
export type Picture = IconName | { path: string };

export function Tile({
  icon,
  tone,
  uri,
  size = 42,
}: {
  icon: Picture;
  tone: Tone;
  uri?: string | null;
  size?: number;
}) {
  const { ink, tint } = useTheme()[tone];
  const box = {
    width: size,
    height: size,
    borderRadius: Math.min(size / 3.5, 20),
    backgroundColor: tint,
  };
  if (uri) return <Image source={{ uri }} alt="" style={box} />;
  return (
    <View style={[box, { alignItems: 'center', justifyContent: 'center' }]}>
      <Glyph
        path={typeof icon === 'string' ? iconPaths[icon] : icon.path}
        color={ink}
        size={Math.round(size * 0.57)}
      />
    </View>
  );
}
