import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { openTab } from '@/services/navigation';

export function PlantMissing() {
  const { t } = useTranslation();
  return (
    <Screen title={t('plant.title')}>
      <NothingHere
        icon="flower-outline"
        title={t('plant.missingTitle')}
        message={t('plant.missingMessage')}
      >
        <Button
          label={t('plant.openGarden')}
          onPress={() => openTab('Garden')}
        />
      </NothingHere>
    </Screen>
  );
}
