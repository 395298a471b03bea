import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Alert, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Dialog } from './dialog';
import { Touchable, View } from './primitives';
import { Text } from './text';
import { RADIUS, TARGET, useTheme } from './theme';

interface Question {
  text: string;
  answers: string[];
  /** The answers from this index on lose something. */
  graveFrom: number;
  settle: (index: number | null) => void;
}
interface Toast {
  text: string;
  undo?: () => void;
}

const host = {
  ask: (question: Question) => question.settle(null),
  toast: (notice: Toast): void => void notice,
};

/** iOS silently drops a modal that opens over another, or as one closes. Its own alert always shows. */
const askInAlert = ({ text, answers, graveFrom, settle }: Question) =>
  Alert.alert('', text, [
    ...answers.map((label, index) => ({
      text: label,
      style: index >= graveFrom ? ('destructive' as const) : undefined,
      onPress: () => settle(index),
    })),
    { text: t`Cancel`, style: 'cancel', onPress: () => settle(null) },
  ]);

/** The index of the chosen answer, or null for Cancel. */
export const choose = (text: string, answers: string[], graveFrom = answers.length) =>
  new Promise<number | null>((settle) =>
    (Platform.OS === 'ios' ? askInAlert : host.ask)({ text, answers, graveFrom, settle }),
  );

/** Before something that cannot be taken back. */
export const confirm = async (text: string, answer: string) =>
  (await choose(text, [answer], 0)) === 0;

export function toast(text: string, undo?: () => void) {
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  host.toast({ text, undo });
}

const TOAST_MS = 6000;
const ABOVE_FAB = 140;

/** Stands once, in the root layout. */
export function Overlays() {
  const { ink, paper, leaf } = useTheme();
  const bottom = useSafeAreaInsets().bottom + ABOVE_FAB;
  const [question, ask] = useState<Question | null>(null);
  const [notice, show] = useState<Toast | null>(null);
  useEffect(() => void Object.assign(host, { ask, toast: show }), []);
  useEffect(() => {
    const timer = notice && setTimeout(() => show(null), TOAST_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [notice]);
  const answer = (index: number | null) => {
    ask(null);
    question?.settle(index);
  };
  return (
    <>
      {/* A screen reader announces only what comes into a region that was there before. */}
      <View role="status" aria-live="polite" style={[styles.place, { bottom }]}>
        {notice && (
          <View style={[styles.toast, { backgroundColor: ink }]}>
            <Text style={[styles.words, { color: paper }]}>{notice.text}</Text>
            {notice.undo && (
              <Touchable
                style={styles.undo}
                onPress={() => {
                  show(null);
                  notice.undo?.();
                }}
              >
                <Text variant="strong" style={{ color: leaf.tint }}>{t`Undo`}</Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
      {question && (
        <Dialog label={question.text} onClose={() => answer(null)}>
          {/* It takes a browser's focus, so that an Enter meant for the form answers nothing. */}
          <View tabIndex={-1} style={styles.question}>
            <Text variant="prose">{question.text}</Text>
          </View>
          {question.answers.map((label, index) => (
            <Button
              key={label}
              primary={index === 0}
              tone={index >= question.graveFrom ? 'alarm' : 'leaf'}
              label={label}
              onPress={() => answer(index)}
            />
          ))}
          <Button quiet tone="neutral" label={t`Cancel`} onPress={() => answer(null)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: 16,
    end: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS,
    boxShadow: '0 4px 16px #0005',
  },
  question: { paddingBottom: 8, outlineStyle: 'solid', outlineWidth: 0 },
  words: { flexGrow: 1, flexBasis: '55%', padding: 16 },
  undo: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 16 },
});
