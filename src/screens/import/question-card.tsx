import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { speciesLabels } from '@/core/animals/species';
import type { Answers, Question } from '@/core/import/questions';
import type { ImportFile } from '@/core/import/sheet';
import { productionLabels, unitsByType } from '@/core/records/production';
import { unitLabels } from '@/core/units';
import type { Plan } from '@/core/import/plan';
import { sampleIn } from '@/engine/import/text';
import { joinFacts } from '@/i18n/format';
import { Chips } from '@/ui/chips';
import { Card } from '@/ui/layout';
import { MomentInput } from '@/ui/moment-input';
import { View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { RADIUS, useTheme } from '@/ui/theme';
import { useToday } from '../shared/engine-context';
import { optionsOf } from '../shared/fields';

interface QuestionProps {
  question: Question;
  file: ImportFile;
  plan?: Plan;
  answers: Answers;
  onAnswer: (change: Answers) => void;
}

/** Each shows the file's own words as it would read them, so nobody needs to know what an encoding is. */
function encodingOptions({ sheets }: ImportFile) {
  const head = sheets.find((it) => it.head)?.head ?? new Uint8Array();
  return Object.entries({
    'windows-1252': t`Western European`,
    'windows-1254': t`Turkish`,
    'windows-1256': t`Arabic`,
    'windows-1250': t`Central European`,
    'windows-1251': t`Cyrillic`,
    macintosh: 'Mac',
  })
    .map(([value, name]) => ({ value, label: joinFacts(name, sampleIn(head, value)) }))
    .concat({ value: 'utf-16le', label: 'UTF-16' });
}

function Control({ question, file, plan, answers, onAnswer }: QuestionProps) {
  const today = useToday();
  const label = i18n._(question.message);
  function chips<Key extends keyof Answers>(
    key: Key,
    options: { value: Answers[Key]; label: string }[],
    proposed?: Answers[Key],
  ) {
    const onChange = (value: Answers[Key]) => onAnswer({ [key]: value });
    return (
      <Chips label={label} options={options} value={answers[key] ?? proposed} onChange={onChange} />
    );
  }
  switch (question.topic) {
    case 'encoding':
      return chips('encoding', encodingOptions(file));
    case 'type':
      return chips('type', optionsOf(productionLabels), plan?.type);
    case 'unit':
      return chips(
        'unit',
        optionsOf(unitLabels, unitsByType[plan?.type ?? 'crop']),
        plan?.unit?.unit,
      );
    case 'species':
      return chips('species', optionsOf(speciesLabels), plan?.species);
    case 'dateOrder':
      return chips('dateOrder', [
        { value: 'dayFirst', label: t`Day first` },
        { value: 'monthFirst', label: t`Month first` },
      ]);
    case 'decimalMark':
      return chips('decimalMark', [
        { value: '.', label: t`Point, as in 2.5` },
        { value: ',', label: t`Comma, as in 2,5` },
      ]);
    case 'date':
      return (
        <>
          <MomentInput
            mode="date"
            label={t`Date`}
            value={answers.date}
            onChange={(date) => onAnswer({ date: date ?? undefined })}
          />
          {chips('date', [{ value: today, label: t`Today` }])}
        </>
      );
    case 'columns':
      return <Text>{t`Tap a column below to say what it holds.`}</Text>;
  }
}

export function QuestionCard(props: QuestionProps) {
  const { isOpen, message } = props.question;
  const { harvest } = useTheme();
  return (
    <View
      style={{ borderRadius: RADIUS, boxShadow: isOpen ? `0 0 0 2px ${harvest.ink}` : undefined }}
    >
      <Card>
        {isOpen && <Text variant="detail" tone="harvest">{t`Needs your answer`}</Text>}
        <Text variant="strong">{i18n._(message)}</Text>
        <Control {...props} />
      </Card>
    </View>
  );
}
