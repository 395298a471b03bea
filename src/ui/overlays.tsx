import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './button';
import { Card, Inline } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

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

/** The index of the chosen answer, or null for Cancel. */
export const choose = (text: string, answers: string[]) =>
  new Promise<number | null>((settle) => host.ask({ text, answers, settle }));
export const confirm = async (text: string, answer: string) => (await choose(text, [answer])) === 0;
export const toast = (text: string, undo?: () => void) => host.toast({ text, undo });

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
    <Modal aria-label={label} onRequestClose={onClose}>
      <SafeAreaView style={{ flex: 1, paddingVertical: 16, backgroundColor: useTheme().paper }}>
        {children}
        <View style={{ paddingHorizontal: 16 }}>
          <Button tone="neutral" label={t`Cancel`} onPress={onClose} />
        </View>
      </SafeAreaView>
    </Modal>
  );
}

const TOAST_MS = 6000;

/** Stands once, in the root layout. */
export function Overlays() {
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
        <View role="status" style={styles.toast}>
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
        <Modal transparent aria-label={question.text} onRequestClose={() => answer(null)}>
          <View style={styles.scrim}>
            <Card>
              <Text style={{ padding: 8, maxWidth: 420 }}>{question.text}</Text>
              {question.answers.map((label, index) => (
                <Button
                  key={label}
                  primary={index === 0}
                  label={label}
                  onPress={() => answer(index)}
                />
              ))}
              <Button tone="neutral" label={t`Cancel`} onPress={() => answer(null)} />
            </Card>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: 140,
    start: 16,
    end: 16,
    borderRadius: 16,
    boxShadow: '0 4px 16px #0005',
  },
  scrim: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: 24,
    backgroundColor: '#0008',
  },
});
