import type { Bed } from '@dahlia/domain/records/record';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { askAndDeleteBed } from '@/stores/mapEdits';

interface Props {
  bed: Bed;
  onAddFlower: () => void;
  onRename: () => void;
  onReshape: () => void;
  onClose: () => void;
}

export function BedActions({ bed, onClose, ...on }: Props) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      open
      title={bed.fields.name}
      onClose={onClose}
      actions={[
        { icon: 'add', label: t('map.addFlower'), onPress: on.onAddFlower },
        { icon: 'text-outline', label: t('map.rename'), onPress: on.onRename },
        {
          icon: 'shapes-outline',
          label: t('map.reshape'),
          onPress: on.onReshape,
        },
        {
          icon: 'trash-outline',
          tone: 'bad',
          label: t('map.deleteBed'),
          onPress: () => askAndDeleteBed(bed),
        },
      ]}
    />
  );
}
