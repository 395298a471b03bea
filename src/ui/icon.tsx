import { Image, View, type ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { iconPaths, type IconName } from './icon-paths';
import { useTheme, type Tone } from './theme';

export const Icon = ({ name, color }: { name: IconName; color: ColorValue }) => (
  <Svg width={24} height={24} viewBox="0 0 24 24" aria-hidden>
    <Path d={iconPaths[name]} fill={color} />
  </Svg>
);

export function Tile({
  icon,
  tone,
  uri,
  size = 42,
}: {
  icon: IconName;
  tone: Tone;
  uri?: string | null;
  size?: number;
}) {
  const { ink, tint } = useTheme()[tone];
  const box = { width: size, height: size, borderRadius: 12, backgroundColor: tint };
  if (uri) return <Image source={{ uri }} style={box} />;
  return (
    <View style={[box, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} color={ink} />
    </View>
  );
}
