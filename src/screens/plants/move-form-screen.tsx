import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import type { Day } from '@/core/days';
import type { Plant } from '@/core/records/plant';
import { deleteMove, saveMove } from '@/engine/plants/moves';
import { getRecord } from '@/store/records';
import { Text } from '@/ui/text';
import { useToday } from '../shared/engine-context';
import { DateField } from '../shared/fields';
import { afterAsking, RecordForm } from '../shared/form';
import { useLive } from '../shared/use-live';
import { Loaded, WithDraft } from '../shared/with-record';
import { LocationFields } from './location-fields';

function Destination({ plant: { id, name, speciesId } }: { plant: Plant }) {
  const { date } = useWatch<{ date: Day }>();
  return <LocationFields plant={{ id, name, speciesId, plantedOn: date }} />;
}

function MoveForm({ stored }: { stored: { id?: string; plantId?: string } }) {
  const params = useLocalSearchParams<{ plantId?: string }>();
  const plantId = stored.plantId ?? params.plantId ?? '';
  const date = useToday();
  const place = stored.id ? null : { location: '', cover: 'outdoors' as const };
  return (
    <Loaded live={useLive(getRecord<'plant'>, 'plant', plantId)}>
      {(plant) => (
        <RecordForm
          kind="plantMove"
          title={t`Move to another location`}
          initial={{ plantId, date, ...place, ...stored }}
          save={saveMove}
          remove={afterAsking(deleteMove, t`Delete this move? The plant then stayed where it was.`)}
        >
          <Text variant="heading">{plant.name}</Text>
          {place && <Destination plant={plant} />}
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </Loaded>
  );
}

export const MoveFormScreen = () => (
  <WithDraft kind="plantMove">{(stored) => <MoveForm stored={stored} />}</WithDraft>
);
