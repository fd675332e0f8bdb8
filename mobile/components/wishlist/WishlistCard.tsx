import type { Variety } from '@dahlia/domain/library/variety';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlowerPicture } from '@/components/photos/FlowerPicture';
import { ListCard } from '@/components/ui/ListCard';
import { describeTraits } from '@/locales/describe';
import { size } from '@/theme/tokens';

interface Props {
  variety: Variety;
  onPress: () => void;
  action?: ReactNode;
}

export function WishlistCard({ variety, ...card }: Props) {
  const { t } = useTranslation();
  const forSale = variety.activeListingCount > 0;
  return (
    <ListCard
      title={variety.name}
      subtitle={describeTraits(variety)}
      picture={
        <FlowerPicture
          traits={variety}
          mediaId={variety.thumbnailId}
          seed={variety.id}
          size={size.thumbnail}
        />
      }
      badges={[forSale && { label: t('wishlist.forSale'), tone: 'good' }]}
      {...card}
    />
  );
}
