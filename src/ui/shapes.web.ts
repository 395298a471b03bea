// The browser's own elements take the same properties, and keep react-native-svg out of the
// first screen.
export const [Circle, Path, Svg] = ['circle', 'path', 'svg'];
