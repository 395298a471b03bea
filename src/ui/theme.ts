import { createContext, createElement, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

/** `fill` is for the bars of charts. */
const tone = (ink: string, tint: string, fill = ink) => ({ ink, tint, fill });

const light = {
  paper: '#F7F4EB',
  card: '#FFFFFF',
  ink: '#1E261D',
  muted: '#565E53',
  line: '#E2DECF',
  /** The outline of a field or a chip. */
  edge: '#C9C5B3',
  /** The chosen part of a bar. */
  raised: '#FFFFFF',
  leaf: tone('#2B6436', '#E1EEDD', '#619E6D'),
  water: tone('#1C5F8C', '#DDECF6', '#5897C2'),
  harvest: tone('#85550A', '#FBEBC8', '#C4881F'),
  alarm: tone('#A5321F', '#FBE3DD'),
  plum: tone('#65448C', '#ECE4F5', '#9F82C4'),
  neutral: tone('#565E53', '#EBE8DC'),
};

const dark: typeof light = {
  paper: '#131711',
  card: '#1E241C',
  ink: '#ECEFE6',
  muted: '#AAB3A5',
  line: '#343C31',
  edge: '#505A4C',
  raised: '#46513F',
  leaf: tone('#97D3A0', '#213A26', '#5C9667'),
  water: tone('#93C9EE', '#1A3446', '#558DB5'),
  harvest: tone('#F0C674', '#3F3012', '#B58C3C'),
  alarm: tone('#F5A695', '#48211A'),
  plum: tone('#CBB2EB', '#342648', '#9278B5'),
  neutral: tone('#BCC4B7', '#2A3127'),
};

/** The sky and the moon are the same in both themes. */
export const night = { sky: '#232B42', text: '#FFFFFF', lit: '#F5E3A8', shade: '#3A4562' };

export const TARGET = 48;
export const RADIUS = 16;
export const PAGE_WIDTH = 720;

export type Tone = 'leaf' | 'water' | 'harvest' | 'alarm' | 'plum' | 'neutral';

const ThemeContext = createContext(light);

/** Listens to the system once, where each text and icon would otherwise do so itself. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const value = useColorScheme() === 'dark' ? dark : light;
  return createElement(ThemeContext, { value }, children);
}

export const useTheme = () => use(ThemeContext);
