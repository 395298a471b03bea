import { t } from '@lingui/core/macro';
import { Screen } from '@/ui/screen';

export const NotFound = () => <Screen title={t`There is no such page.`} />;
