import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatDue } from '@/i18n/format';
import { listPlants } from '@/store/named';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { List } from '@/ui/list';
import { Badge, Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useToday } from '../shared/engine-context';
import { PhotoTile } from '../shared/photo';
import { usePaged } from '../shared/use-live';
import { harvestText } from './wording';

export function PlantsScreen() {
  const today = useToday();
  const [query, setQuery] = useState<string | null>(null);
  const [gone, setGone] = useState(false);
  const waterText = (due: string) => t`Water: ${due}`;
  return (
    <Screen
      root
      list
      title={t`Plants`}
      footer={
        <Button
          primary
          icon="add"
          label={t`Add plant`}
          onPress={() => router.push('/plants/new')}
        />
      }
    >
      <List
        source={usePaged(listPlants, { query, gone })}
        empty={query || gone ? t`Nothing matches.` : t`No plants yet. Add your first one below.`}
        header={
          <>
            <Input
              label={t`Search plants`}
              placeholder={t`Search plants`}
              value={query}
              onChange={setQuery}
            />
            <Chips
              segmented
              label={t`Show`}
              value={gone}
              onChange={setGone}
              options={[
                { value: false, label: t`Growing` },
                { value: true, label: t`Archived` },
              ]}
            />
          </>
        }
        row={(it) => (
          <Row
            title={it.label}
            detail={[it.aside, !gone && it.harvestOn && harvestText(it.harvestOn, today)]
              .filter(Boolean)
              .join('\n')}
            leading={<PhotoTile photo={it.photo} icon="plant" tone="leaf" />}
            onPress={() => router.push(`/plants/${it.id}`)}
          >
            {it.waterOn && (
              <Badge
                label={waterText(formatDue(it.waterOn, today))}
                tone={it.waterOn < today ? 'alarm' : 'water'}
              />
            )}
          </Row>
        )}
      />
    </Screen>
  );
}
