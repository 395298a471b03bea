import { PhotoTile } from '../shared/photo';
import { plantLook } from '../shared/plant-look';
import { useFacts } from '../shared/use-encyclopedia';

interface PlantTileProps {
  plant: { speciesId: string | null; photo: string | null };
  size?: number;
}

export function PlantTile({ plant: { speciesId, photo }, size }: PlantTileProps) {
  const facts = useFacts(speciesId !== null).data?.plants.get(speciesId ?? '');
  return <PhotoTile photo={photo} size={size} {...plantLook(facts)} />;
}
