import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { fold } from '@/core/text';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { ErrorText, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Goes on only after DELETE, or its translation, is typed in any case. */
export function EraseForm({ onErase }: { onErase: () => void }) {
  const [typed, setTyped] = useState<string | null>(null);
  const [isRefused, setRefused] = useState(false);
  const word = t({ message: 'DELETE', comment: 'Typed to confirm erasing. One short word.' });
  const label = t`Type ${word}`;
  function submit() {
    const isRight = ['delete', fold(word)].includes(fold(typed ?? ''));
    setRefused(!isRight);
    if (isRight) onErase();
  }
  return (
    <>
      <Stack gap={6}>
        <Text variant="strong">{label}</Text>
        <Input label={label} value={typed} onChange={setTyped} />
        <ErrorText>{isRefused && t`Nothing was deleted. To go on, type ${word}.`}</ErrorText>
      </Stack>
      <Button primary tone="alarm" label={t`Delete everything`} onPress={submit} />
    </>
  );
}
