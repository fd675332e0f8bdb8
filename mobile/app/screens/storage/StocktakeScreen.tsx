import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { MembersOnly } from '@/components/storage/MembersOnly';
import { StocktakeRun } from '@/components/storage/StocktakeRun';

export default function StocktakeScreen({
  route,
  navigation,
}: ScreenProps<'Stocktake'>) {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('storage.stocktake')}>
      <StocktakeRun
        place={route.params?.place || null}
        onPlace={place => navigation.setParams({ place: place ?? undefined })}
      />
    </MembersOnly>
  );
}
