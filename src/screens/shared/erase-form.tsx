import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { fold } from '@/core/text';
import { Button } from '@/ui/button';
import { Input, OnEnter } from '@/ui/input';
import { ErrorText, Labelled } from '@/ui/layout';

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
      <Labelled label={label}>
        <OnEnter value={submit}>
          <Input label={label} value={typed} onChange={setTyped} />
        </OnEnter>
        <ErrorText>{isRefused && t`Nothing was deleted. To go on, type ${word}.`}</ErrorText>
      </Labelled>
      <Button primary tone="alarm" label={t`Delete everything`} onPress={submit} />
    </>
  );
}
