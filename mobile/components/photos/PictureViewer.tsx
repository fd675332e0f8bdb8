import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnTop } from '@/hooks/useIsOnTop';
import { usePictureUri } from '@/hooks/usePictureUri';
import type { PictureSource } from '@/stores/photos/openPictures';
import { ViewerFooter, ViewerHeader, type Caption } from './ViewerBars';
import { ViewerPages } from './ViewerPages';

interface Props<Item extends PictureSource> {
  pictures: readonly Item[];
  /** The picture to start at. */
  index: number;
  onClose: () => void;
  captionOf?: (picture: Item) => Caption;
  /** StageButtons. On a phone the viewer covers sheets and toasts, so close it. */
  actionsOf?: (picture: Item) => ReactNode;
}

/** The full picture, or its thumbnail until that comes. */
function useBestUri(source: PictureSource = {}) {
  const thumb = usePictureUri(source, 'thumb');
  const full = usePictureUri(source, 'full');
  return full ?? thumb;
}

/** Pictures at full screen. Render it only while it is open. */
export function PictureViewer<Item extends PictureSource>({
  pictures,
  index: firstIndex,
  onClose,
  captionOf,
  actionsOf,
}: Props<Item>) {
  const { t } = useTranslation();
  const [turnedTo, setIndex] = useState(firstIndex);
  const count = pictures.length;
  const index = Math.min(turnedTo, count - 1);
  const picture = pictures[index];
  const uris = [
    useBestUri(pictures[index - 1]),
    useBestUri(picture),
    useBestUri(pictures[index + 1]),
  ] as const;
  if (!useIsOnTop() || !picture) return null;

  const caption = captionOf?.(picture);
  return (
    <ViewerPages
      count={count}
      index={index}
      uris={uris}
      onIndex={setIndex}
      onClose={onClose}
      label={caption?.title ?? t('photos.viewer.title')}
      header={
        <ViewerHeader
          index={index}
          count={count}
          caption={caption}
          onClose={onClose}
        />
      }
      footer={
        <ViewerFooter isMissing={uris[1] === null}>
          {actionsOf?.(picture)}
        </ViewerFooter>
      }
    />
  );
}
