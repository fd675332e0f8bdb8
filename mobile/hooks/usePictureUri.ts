import type { PictureSize } from '@dahlia/domain/photos/media';
import { useEffect, useState } from 'react';
import {
  holdPicture,
  openUriOf,
  pictureKey,
  type PictureSource,
} from '@/stores/photos/openPictures';
import { viewerId } from '@/stores/photos/seenPictures';
import { useSignIn } from '@/stores/signIn';
import { useOnline } from './useOnline';

/** A picture's address on the device: undefined while it loads, null if it cannot. */
export function usePictureUri(
  { photoId, mediaId }: PictureSource,
  size: PictureSize
): string | null | undefined {
  const accountId = useSignIn(viewerId);
  const isOnline = useOnline();
  const key = pictureKey({ accountId, photoId, mediaId, size });
  const [outcome, setOutcome] = useState<{ key: string; failed: boolean }>();
  const uri = openUriOf(key);
  const wasOpen = !!uri;

  useEffect(() => {
    if (!photoId && !mediaId) return undefined;
    const held = holdPicture({ accountId, photoId, mediaId, size });
    let isAwaited = !wasOpen || !openUriOf(key);
    void held.uri.then(
      opened => isAwaited && setOutcome({ key, failed: !opened })
    );
    return () => {
      isAwaited = false;
      held.letGo();
    };
    // A picture that failed is tried again when the signal comes back.
  }, [key, accountId, photoId, mediaId, size, wasOpen, isOnline]);

  if (!photoId && !mediaId) return null;
  return uri ?? (outcome?.key === key && outcome.failed ? null : undefined);
}
