import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { problemOf } from '@/services/problems';
import { deletePhotos } from '@/stores/photos/changePhotos';
import { photoQueue } from '@/stores/photos/photoQueue';
import { usePhotoState } from '@/stores/photos/photoState';
import { showToast } from '@/stores/toasts';
import { radius, size } from '@/theme/tokens';
import { Picture } from './Picture';

const retry = (photoId: string) =>
  photoQueue()
    ?.retryRefused(photoId)
    .catch(error => showToast(problemOf(error).message, { failed: true }));

/** Each photo that the server would not take, with the reason. */
export function RefusedPhotoCards() {
  const { t } = useTranslation();
  const refused = usePhotoState(state => state.refused);
  return refused.map(({ photo, reason }) => (
    <Card key={photo.id}>
      <Row gap="md">
        <Picture
          photoId={photo.id}
          size={size.thumbnail}
          style={styles.picture}
        />
        <Stack gap="none" grow>
          <Text variant="cardTitle">{t('photos.refused')}</Text>
          <Text variant="small" tone="bad">
            {reason}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('common.delete')}
          onPress={() => deletePhotos([photo.id])}
        />
        <Button
          grow
          label={t('common.retry')}
          onPress={() => retry(photo.id)}
        />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.field } });
