import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { PlantGroup } from '@/core/encyclopedia/entries';
import { searchEntries } from '@/core/encyclopedia/search';
import { seasonIn, type Season } from '@/core/garden/season';
import { formatDay } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Screen } from '@/ui/screen';
import { SearchInput } from '@/ui/search-input';
import { useSettings } from '../shared/engine-context';
import { groupLabels } from '../shared/plant-look';
import { useEncyclopedia } from '../shared/use-encyclopedia';
import { SeasonForm } from './season-form';
import { SowNow } from './sow-now';
import { YearChart } from './year-chart';

const groups = Object.keys(groupLabels) as PlantGroup[];

function Calendar({ season }: { season: Season }) {
  const [isYear, setIsYear] = useState(false);
  const [query, setQuery] = useState<string | null>(null);
  const { data: book, error, retry } = useEncyclopedia();
  const data = useMemo(() => {
    const found = book && searchEntries(book.plants.values(), query ?? '');
    return query ? found : found?.sort((a, b) => groups.indexOf(a.group) - groups.indexOf(b.group));
  }, [book, query]);
  const { startsOn, endsOn } = seasonIn(season, 2001);
  const [from, to] = [formatDay(startsOn, 'short'), formatDay(endsOn, 'short')];
  const View = isYear ? YearChart : SowNow;
  return (
    <Screen
      list
      title={t`Sowing calendar`}
      overline={
        season.hasFrost ? t`No frost from ${from} to ${to}` : t`Season from ${from} to ${to}`
      }
      action={
        <IconButton
          icon="edit"
          label={t`Your growing season`}
          onPress={() => router.push('/sowing/season')}
        />
      }
    >
      <View
        season={season}
        crops={{ data, error, retry }}
        isSearch={Boolean(query)}
        header={
          <>
            <Chips
              segmented
              label={t`Show`}
              value={isYear}
              onChange={setIsYear}
              options={[
                { value: false, label: t`Sow now` },
                { value: true, label: t`Whole year` },
              ]}
            />
            <SearchInput label={t`Search crops`} value={query} onChange={setQuery} />
          </>
        }
      />
    </Screen>
  );
}

export function SowingScreen() {
  const { season } = useSettings();
  return season ? <Calendar season={season} /> : <SeasonForm />;
}
