import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { openCameraSettings } from '@/services/cameraSettings';

interface Props {
  reason: 'denied' | 'broken';
  isBusy: boolean;
  onRetry: () => unknown;
  onImport: () => unknown;
}

export function CameraUnavailable({
  reason,
  isBusy,
  onRetry,
  onImport,
}: Props) {
  const { t } = useTranslation();
  const isDenied = reason === 'denied';
  const cure = t(
    openCameraSettings ? 'photos.camera.inSettings' : 'photos.camera.inBrowser'
  );
  return (
    <ScrollView>
      <NothingHere
        icon="camera-outline"
        tone="watch"
        title={t(`photos.camera.${reason}`)}
        message={
          isDenied
            ? `${t('photos.camera.why')} ${cure}`
            : t('photos.camera.brokenMessage')
        }
      >
        <Button
          icon="images-outline"
          label={t('photos.import')}
          busy={isBusy}
          onPress={onImport}
        />
        {isDenied && openCameraSettings ? (
          <Button
            variant="secondary"
            label={t('photos.camera.openSettings')}
            onPress={openCameraSettings}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={onRetry}
          />
        )}
      </NothingHere>
    </ScrollView>
  );
}
