import type { Variety } from '@dahlia/domain/library/variety';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlowerPicture } from '@/components/photos/FlowerPicture';
import type { BadgeProps } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { describeTraits } from '@/locales/describe';
import { size } from '@/theme/tokens';

interface Props {
  variety: Variety;
  onPress: () => void;
  badge?: BadgeProps | false;
  /** A control at the right. */
  action?: ReactNode;
}

export function VarietyCard({ variety, onPress, badge, action }: Props) {
  const { t } = useTranslation();
  const { id, name, hybridizer, thumbnailId, activeListingCount } = variety;
  return (
    <ListCard
      testID="variety"
      title={name}
      subtitle={describeTraits(variety)}
      picture={
        <FlowerPicture
          traits={variety}
          mediaId={thumbnailId}
          size={size.thumbnail}
          seed={id}
        />
      }
      badges={[
        badge,
        activeListingCount > 0 && { label: t('library.forSale'), tone: 'gold' },
      ]}
      facts={[!!hybridizer && { icon: 'person-outline', text: hybridizer }]}
      action={action}
      onPress={onPress}
    />
  );
}
