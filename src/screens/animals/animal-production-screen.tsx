import { t } from '@lingui/core/macro';
import { animalLabel, type Animal } from '@/core/records/animal';
import { Screen } from '@/ui/screen';
import { SourceChart } from '../shared/production-chart';
import { DropBanner } from './animal-figures';
import { WithAnimal } from './with-animal';

const AnimalProduction = ({ animal }: { animal: Animal }) => (
  <Screen overline={animalLabel(animal)} title={t`Production`}>
    <DropBanner animal={animal} />
    <SourceChart source={{ kind: 'animal', id: animal.id }} />
  </Screen>
);

export const AnimalProductionScreen = () => <WithAnimal Page={AnimalProduction} />;
