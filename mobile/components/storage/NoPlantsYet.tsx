import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { openTab } from '@/services/navigation';

export function NoPlantsYet() {
  const { t } = useTranslation();
  return (
    <NothingHere
      title={t('counting.noPlants')}
      message={t('counting.noPlantsDetail')}
    >
      <Button
        label={t('counting.toGarden')}
        onPress={() => openTab('Garden')}
      />
    </NothingHere>
  );
}
