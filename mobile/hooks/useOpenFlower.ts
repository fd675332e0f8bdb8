import type { MapFlower } from '@dahlia/domain/map/flowers';
import { useNavigation } from '@react-navigation/native';

/** Opens a flower's variety, or its plant if it has none. */
export function useOpenFlower() {
  const { navigate } = useNavigation();
  return ({ placement }: MapFlower) => {
    const { varietyId, plantId, seedlingId } = placement.fields;
    if (varietyId) navigate('Variety', { varietyId });
    else if (plantId) navigate('Plant', { plantId });
    else if (seedlingId) navigate('Seedling', { seedlingId });
  };
}
