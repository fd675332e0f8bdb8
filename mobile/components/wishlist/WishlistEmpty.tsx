import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';

export function WishlistEmpty({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation();
  return (
    <NothingHere
      icon="heart-outline"
      title={t('wishlist.emptyTitle')}
      message={t('wishlist.emptyMessage')}
    >
      <Button label={t('wishlist.browse')} onPress={onBrowse} />
    </NothingHere>
  );
}
