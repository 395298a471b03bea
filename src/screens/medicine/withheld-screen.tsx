import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Day } from '@/core/days';
import { produces } from '@/core/medicine/withdrawal';
import { withholdText } from '@/i18n/medicine';
import type { Db } from '@/store/connection';
import { withheldOn } from '@/store/medicine/withdrawals';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useToday } from '../shared/engine-context';
import { useLive } from '../shared/use-live';
import { withheldLabel } from '../shared/withdrawal';

async function listWithheld(db: Db, day: Day) {
  const lists = produces.map(async (produce) =>
    (await withheldOn(db, { produce, day })).map((it) => ({
      ...it,
      id: produce + it.id,
      animalId: it.id,
      produce,
    })),
  );
  return (await Promise.all(lists)).flat();
}

export function WithheldScreen() {
  const today = useToday();
  return (
    <Screen list title={t`Under withdrawal`}>
      <List
        source={useLive(listWithheld, today)}
        section={(it) => withheldLabel(it.produce)}
        emptyIcon="check"
        empty={t`No withdrawal period that you entered is running.`}
        row={(it) => (
          <Row
            title={it.label}
            detail={withholdText(it, today)}
            detailTone="alarm"
            onPress={() => router.push(`/animals/${it.animalId}`)}
          />
        )}
      />
    </Screen>
  );
}
