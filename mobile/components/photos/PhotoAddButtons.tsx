import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { addPhotos } from '@/stores/photos/addPhotos';
import { importShots } from '@/stores/photos/importShots';

interface Props {
  place: { plantId?: string; seedlingId?: string };
}

export function PhotoAddButtons({ place }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isImporting, setImporting] = useState(false);

  async function importPhotos() {
    const shots = await importShots();
    setImporting(true);
    await addPhotos(shots, place);
    setImporting(false);
  }

  return (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="images-outline"
        label={t('photos.import')}
        busy={isImporting}
        onPress={importPhotos}
      />
      <Button
        grow
        icon="camera-outline"
        label={t('photos.camera.title')}
        onPress={() => navigation.navigate('Camera', place)}
      />
    </Row>
  );
}
