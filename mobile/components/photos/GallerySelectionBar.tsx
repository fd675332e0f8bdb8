import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { deletePhotos, movePhotos } from '@/stores/photos/changePhotos';
import { PhotoPlaceChooser } from './PhotoPlaceChooser';

interface Props {
  photoIds: string[];
  onDone: () => void;
}

export function GallerySelectionBar({ photoIds, onDone }: Props) {
  const { t } = useTranslation();
  const [isMoving, setMoving] = useState(false);
  const count = photoIds.length;
  return (
    <Row wrap>
      <Button
        grow
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        disabled={count === 0}
        onPress={async () => (await deletePhotos(photoIds)) && onDone()}
      />
      <Button
        grow
        icon="swap-horizontal"
        label={t('photos.move')}
        disabled={count === 0}
        onPress={() => setMoving(true)}
      />
      <PhotoPlaceChooser
        open={isMoving}
        title={t('photos.moveTitle', { count })}
        onClose={() => setMoving(false)}
        onChoose={async place =>
          (await movePhotos(photoIds, place)) && onDone()
        }
      />
    </Row>
  );
}
