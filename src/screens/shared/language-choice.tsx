import { t } from '@lingui/core/macro';
import { languageNames, languages } from '@/core/languages';
import { saveSettings } from '@/engine/records';
import { useLanguage } from '@/i18n/language';
import { Chips } from '@/ui/chips';
import { Heading, Stack } from '@/ui/layout';
import { useEngine } from './engine-context';
import { reportFailedSave } from './use-action';

export function LanguageChoice() {
  const engine = useEngine();
  return (
    <Stack gap={0}>
      <Heading>{t`Language`}</Heading>
      <Chips
        label={t`Language`}
        value={useLanguage()}
        onChange={(language) => saveSettings(engine, { language }).catch(reportFailedSave)}
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
      />
    </Stack>
  );
}
