import { newestPhotoFirst, photosOf } from '@dahlia/domain/garden/plantFacts';
import { linkedTo } from '@dahlia/domain/records/view';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { Picture } from '@/components/photos/Picture';
import { PictureUploadButton } from '@/components/photos/PictureUploadButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGarden } from '@/hooks/useGarden';
import { contributionService } from '@/services/contribution.service';
import { problemOf } from '@/services/problems';
import { showToast } from '@/stores/toasts';

const TILE = 80;
const OFFERED = 24;

interface Props {
  varietyId: string;
  onSent: () => unknown;
  onClose: () => void;
}

export function ContributePhotoSheet({ varietyId, onSent, onClose }: Props) {
  const { t } = useTranslation();
  const garden = useGarden();
  const [chosen, setChosen] = useState<string | null>(null);
  const own = useMemo(() => {
    const ofVariety = linkedTo(garden, varietyId, 'plant').flatMap(plant =>
      photosOf(garden, plant)
    );
    const unattached = garden
      .all('photo')
      .filter(({ fields }) => !fields.plantId && !fields.seedlingId)
      .sort(newestPhotoFirst);
    return [...ofVariety, ...unattached]
      .filter(photo => photo.fields.mediaId)
      .slice(0, OFFERED);
  }, [garden, varietyId]);
  const send = useMutation({
    mutationFn: (mediaId: string) =>
      contributionService.sendPhoto(varietyId, mediaId),
    onSuccess() {
      showToast(t('contributions.sent'));
      onSent();
      onClose();
    },
  });

  return (
    <Sheet
      open
      title={t('contributions.contribute')}
      onClose={onClose}
      footer={
        <Button
          label={t('contributions.send')}
          disabled={!chosen}
          busy={send.isPending}
          onPress={() => chosen && send.mutate(chosen)}
        />
      }
    >
      <Text tone="second">{t('contributions.why')}</Text>
      {send.error && (
        <Notice tone="bad" message={problemOf(send.error).message} />
      )}
      {!!chosen && (
        <Picture
          mediaId={chosen}
          size={2 * TILE}
          label={t('contributions.chosen')}
        />
      )}
      <PictureUploadButton
        label={t('contributions.takeOrPick')}
        onUploaded={setChosen}
      />
      {own.length > 0 && (
        <Text variant="label">{t('contributions.fromGarden')}</Text>
      )}
      <Row wrap>
        {own.map(photo => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            name={t('account.yourGarden')}
            size={TILE}
            checked={photo.fields.mediaId === chosen}
            onPress={() => setChosen(photo.fields.mediaId)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
