import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Alert, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Dialog } from './dialog';
import { Card, Inline } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { Layer } from './window-frame';

interface Question {
  text: string;
  answers: string[];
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
const askInAlert = ({ text, answers, settle }: Question) =>
  Alert.alert('', text, [
    ...answers.map((label, index) => ({ text: label, onPress: () => settle(index) })),
    { text: t`Cancel`, style: 'cancel', onPress: () => settle(null) },
  ]);

/** The index of the chosen answer, or null for Cancel. */
export const choose = (text: string, answers: string[]) =>
  new Promise<number | null>((settle) =>
    (Platform.OS === 'ios' ? askInAlert : host.ask)({ text, answers, settle }),
  );
export const confirm = async (text: string, answer: string) => (await choose(text, [answer])) === 0;

export function toast(text: string, undo?: () => void) {
  // A phone's screen reader takes no notice of the role `status`.
  AccessibilityInfo.announceForAccessibility(text);
  host.toast({ text, undo });
}

export function Sheet({
  label = t`Choose`,
  onClose,
  children,
}: {
  label?: string;
  onClose: () => void;
  children: ReactNode;
}) {
  return (
    <Layer label={label} onClose={onClose} color={useTheme().paper}>
      <SafeAreaView edges={['top', 'bottom']} style={{ flex: 1, paddingVertical: 16 }}>
        {children}
        <View style={{ paddingHorizontal: 16 }}>
          <Button tone="neutral" label={t`Cancel`} onPress={onClose} />
        </View>
      </SafeAreaView>
    </Layer>
  );
}

const TOAST_MS = 6000;
const ABOVE_FAB = 140;

/** Stands once, in the root layout. */
export function Overlays() {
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
      {notice && (
        <View role="status" style={[styles.toast, { bottom }]}>
          <Card>
            <Inline>
              <Text style={{ flexGrow: 4 }}>{notice.text}</Text>
              {notice.undo && (
                <Button
                  primary
                  label={t`Undo`}
                  onPress={() => {
                    show(null);
                    notice.undo?.();
                  }}
                />
              )}
            </Inline>
          </Card>
        </View>
      )}
      {question && (
        <Dialog label={question.text} onClose={() => answer(null)}>
          <Text style={{ padding: 8 }}>{question.text}</Text>
          {question.answers.map((label, index) => (
            <Button key={label} primary={index === 0} label={label} onPress={() => answer(index)} />
          ))}
          <Button tone="neutral" label={t`Cancel`} onPress={() => answer(null)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: 16,
    end: 16,
    borderRadius: 16,
    boxShadow: '0 4px 16px #0005',
  },
});
