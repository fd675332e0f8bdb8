import type { Listing } from '@dahlia/domain/market/listing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { VarietyBanner } from '@/components/library/VarietyBanner';
import { FlowerPicture } from '@/components/photos/FlowerPicture';
import { PictureViewer } from '@/components/photos/PictureViewer';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/tokens';
import { ReportButton } from './ReportButton';

interface Props {
  listing: Listing;
  isOwn: boolean;
}

export function ListingPhotos({ listing: { photoIds, traits }, isOwn }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<number | null>(null);
  if (photoIds.length === 0) return <VarietyBanner traits={traits} />;

  return (
    <Row wrap justify="center">
      {photoIds.map((id, index) => (
        <Stack key={id} gap="none" align="flex-end">
          <Touchable
            aria-label={t('listing.viewPhoto', { number: index + 1 })}
            onPress={() => setShown(index)}
            style={styles.photo}
          >
            <FlowerPicture traits={traits} mediaId={id} size={160} />
          </Touchable>
          {!isOwn && <ReportButton kind="photo" targetId={id} />}
        </Stack>
      ))}
      {shown !== null && (
        <PictureViewer
          pictures={photoIds.map(mediaId => ({ mediaId }))}
          index={shown}
          onClose={() => setShown(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.card, overflow: 'hidden' },
});
