import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import { FlowerPicture } from '@/components/photos/FlowerPicture';

interface Props {
  plant: Pick<PlantSummary, 'id' | 'traits' | 'picture'>;
  size: number;
  height?: number;
}

/** The plant's newest photo, or a drawing until it has one. */
export function PlantPicture({ plant, ...frame }: Props) {
  return (
    <FlowerPicture
      traits={plant.traits}
      photo={plant.picture}
      seed={plant.id}
      {...frame}
    />
  );
}
