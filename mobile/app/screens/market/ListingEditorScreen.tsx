import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { Screen } from '@/components/layout/Screen';
import { ListingForm } from '@/components/market/ListingForm';
import { subjectOf } from '@/components/market/ListingSubjectFields';
import { MarketWait } from '@/components/market/MarketWait';
import { useListing } from '@/hooks/market/useListing';
import { usePlants } from '@/hooks/usePlants';

function SavedListingForm({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useListing(id);
  if (query.data) return <ListingForm listing={query.data} />;
  return (
    <Screen title={t('listing.edit')}>
      <MarketWait query={query} />
    </Screen>
  );
}

export default function ListingEditorScreen({
  route,
}: ScreenProps<'ListingEditor'>) {
  const { listingId, plantId } = route.params ?? {};
  const plant = usePlants().find(({ id }) => id === plantId);
  if (listingId) return <SavedListingForm id={listingId} />;
  return <ListingForm preset={plant && subjectOf(plant)} />;
}
