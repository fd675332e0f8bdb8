import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AddToGardenButton } from '@/components/garden/AddToGardenButton';
import { Screen } from '@/components/layout/Screen';
import { VarietyBanner } from '@/components/library/VarietyBanner';
import { VarietyFacts } from '@/components/library/VarietyFacts';
import { VarietyGallery } from '@/components/library/VarietyGallery';
import { VarietyListings } from '@/components/market/VarietyListings';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { Loading } from '@/components/ui/Loading';
import { WishlistButton } from '@/components/wishlist/WishlistButton';
import { useVariety } from '@/hooks/useVariety';
import { problemOf } from '@/services/problems';

export default function VarietyScreen({ route }: ScreenProps<'Variety'>) {
  const { t } = useTranslation();
  const { variety, error, refetch } = useVariety(route.params.varietyId);

  if (!variety) {
    return (
      <Screen title={t('library.variety')}>
        {error ? (
          <LoadFailed message={problemOf(error).message} onRetry={refetch} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={variety.name}
      footer={<AddToGardenButton variety={variety} />}
    >
      <VarietyBanner
        traits={variety}
        mediaId={variety.thumbnailId}
        seed={variety.id}
      />
      <WishlistButton variety={variety} />
      <VarietyFacts variety={variety} />
      <VarietyGallery varietyId={variety.id} />
      <VarietyListings varietyId={variety.id} />
    </Screen>
  );
}
