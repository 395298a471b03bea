import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { addDays, laterDay, type Day } from '@/core/days';
import type { PlantEntry } from '@/core/encyclopedia/entries';
import { plantingOf } from '@/core/garden/planting';
import { starts, startsThisWeek, type Start, type Window } from '@/core/garden/sowing';
import { addPlant } from '@/engine/plants/actions';
import { formatDay, joinFacts } from '@/i18n/format';
import { firstIndoorBed, seedlingsIndoors } from '@/store/beds';
import { speciesGrowing } from '@/store/plants';
import { IconButton } from '@/ui/button';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Badge, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useEngine, useSettings, useToday } from '../shared/engine-context';
import { plantLook } from '../shared/plant-look';
import { onceOnly } from '../shared/second-tap';
import { useAction } from '../shared/use-action';
import { useAlmanac } from '../shared/use-almanac';
import { useLive } from '../shared/use-live';
import { stages } from './stages';
import type { ViewProps } from './view-props';

const MOON_DAYS_SHOWN = 2;
/** What has stood indoors for longer lives there. */
const SEEDLING_DAYS = 150;
const DOUBLE_TAP_MS = 1000;

interface CropRowProps {
  crop: PlantEntry;
  window: Window<Start>;
  /** Where seedlings go, so that no frost alert names them. */
  indoors: string;
  isGrowing: boolean;
  /** A plant of this crop that was started indoors, and is still there. */
  seedlingId?: string;
}

function CropRow({ crop, window, indoors, isGrowing, seedlingId }: CropRowProps) {
  const { stage, from, to } = window;
  const engine = useEngine();
  const today = useToday();
  const { season } = useSettings();
  const run = useAction();
  const { name } = crop;
  const firstOn = laterDay(from, today);
  const almanac = useAlmanac().data;
  const moonDays = useMemo(
    () =>
      almanac?.favourableDays(crop.part, firstOn, MOON_DAYS_SHOWN).filter((day) => day <= to) ?? [],
    [almanac, crop.part, firstOn, to],
  );
  const place = stage === 'startIndoors' ? { location: indoors, cover: 'indoors' as const } : null;

  function addOn(day: Day) {
    const date = formatDay(day, 'short');
    const add = () =>
      addPlant(engine, { ...plantingOf(crop, day, { start: stage, season }), ...place });
    return {
      label: day === today ? t`Plant today: ${name}` : t`Plan for ${date}: ${name}`,
      onPress: onceOnly(
        () => run(add, day === today ? t`Planted: ${name}` : t`Planned for ${date}: ${name}`),
        DOUBLE_TAP_MS,
      ),
    };
  }
  const date = formatDay(from > today ? from : to, 'short');
  const dates = joinFacts(...moonDays.map((day) => formatDay(day, 'short')));
  const isAllYear = to > addDays(today, 300);
  const span = from > today ? t`From ${date}` : isAllYear ? t`All year` : t`Until ${date}`;
  const moonOn = moonDays.find((day) => day > firstOn);
  const params = {
    speciesId: crop.id,
    start: stage,
    plantedOn: firstOn,
    ...(place && { location: indoors }),
  };
  return (
    <Row
      title={name}
      detail={[span, dates && t`Moon days: ${dates}`].filter(Boolean).join('\n')}
      below={
        isGrowing && (
          <Badge tone="leaf" label={seedlingId ? t`Seedlings indoors` : t`In your garden`} />
        )
      }
      leading={<Tile {...plantLook(crop)} />}
      onPress={() => router.push({ pathname: '/plants/new', params })}
    >
      {stage === 'plantOut' && seedlingId ? (
        <IconButton
          ringed
          icon="place"
          label={t`Plant out your seedlings: ${name}`}
          onPress={() => router.push(`/plant-moves/new?plantId=${seedlingId}`)}
        />
      ) : (
        <>
          {moonOn && <IconButton icon="moon" {...addOn(moonOn)} />}
          <IconButton ringed icon="add" {...addOn(firstOn)} />
        </>
      )}
    </Row>
  );
}

export function SowNow({ season, crops, isSearch, header }: ViewProps) {
  const today = useToday();
  const indoors = useLive(firstIndoorBed).data?.name ?? t`Indoors`;
  const growing = useLive(speciesGrowing).data ?? [];
  const seedlings = useLive(seedlingsIndoors, addDays(today, -SEEDLING_DAYS)).data;
  const data = useMemo(
    () =>
      crops.data
        ?.flatMap((crop) =>
          startsThisWeek(crop, season, today).map((window) => ({
            id: `${crop.id}/${window.stage}/${window.from}`,
            crop,
            window,
          })),
        )
        .sort((a, b) => starts.indexOf(a.window.stage) - starts.indexOf(b.window.stage)),
    [crops.data, season, today],
  );
  return (
    <List
      source={{ ...crops, data }}
      section={(it) => i18n._(stages[it.window.stage].label)}
      row={({ crop, window }) => (
        <CropRow
          {...{ crop, window, indoors }}
          isGrowing={growing.includes(crop.id)}
          seedlingId={seedlings?.find((it) => it.speciesId === crop.id)?.id}
        />
      )}
      empty={
        isSearch
          ? t`Nothing by that name is sown this week. The whole year shows when it is.`
          : t`Nothing to sow this week. The whole year shows what comes next.`
      }
      header={
        <>
          {header}
          {data?.length ? (
            <Text variant="detail">
              {t`Tap + to add a crop, or its name to choose a location and repeat sowings. Moon days are traditional practice; tap the moon to plan for the next one.`}
            </Text>
          ) : null}
        </>
      }
    />
  );
}
