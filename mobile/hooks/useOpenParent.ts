import type { Parent } from '@dahlia/domain/breeding/parents';
import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a parent's own page, on top even of another of its kind. */
export function useOpenParent(): (parent: Parent) => void {
  const navigation = useNavigation();
  return ({ seedling, kind, id }) =>
    navigation.dispatch(
      seedling
        ? StackActions.push('Seedling', { seedlingId: seedling.id })
        : kind === 'plant'
          ? StackActions.push('Plant', { plantId: id })
          : StackActions.push('Variety', { varietyId: id })
    );
}
