import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';
import { sendPhotosNow } from '@/stores/photos/photoQueue';
import { usePhotoState } from '@/stores/photos/photoState';

/** How many photos wait to be uploaded, and why. */
export function PhotoQueueNotice() {
  const { t } = useTranslation();
  const { waiting, failure } = usePhotoState();
  const isOnline = useOnline();
  if (waiting.length === 0) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      title={t('photos.waiting', { count: waiting.length })}
      message={
        isOnline
          ? [t('photos.safeHere'), failure].filter(Boolean).join(' ')
          : t('photos.untilSignal')
      }
      action={
        failure
          ? { label: t('photos.retry'), onPress: sendPhotosNow }
          : undefined
      }
    />
  );
}
