import type * as native from './text-size';

const USUAL = 16;

// react-native-web passes CSS lengths on, which React Native's types do not know.
export const textSize: typeof native.textSize = (points, most) => {
  const scaled = `${points / USUAL}rem`;
  return (most ? `min(${scaled}, ${points * most}px)` : scaled) as unknown as number;
};

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL;

export const useTextScale: typeof native.useTextScale = () => scale;
