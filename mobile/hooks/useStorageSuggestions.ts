import { placeKey } from '@dahlia/domain/stock/places';
import { packingsUsed, placesUsed } from '@dahlia/domain/storage/suggestions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentGarden } from '@/stores/garden/gardenState';

/** The places and packings to offer in a form, as they stood when it opened. */
export function useStorageSuggestions() {
  const { t } = useTranslation();
  const [suggestions] = useState(() => {
    const used = packingsUsed(currentGarden());
    const common = Object.values(
      t('digging.commonPackings', { returnObjects: true })
    ).filter(name => !used.some(own => placeKey(own) === placeKey(name)));
    return {
      places: placesUsed(currentGarden()),
      packings: [...used, ...common],
    };
  });
  return suggestions;
}
