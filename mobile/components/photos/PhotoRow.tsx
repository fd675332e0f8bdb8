import type { Photo } from '@dahlia/domain/records/record';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useGarden } from '@/hooks/useGarden';
import { placeName } from '@/stores/photos/photoSubject';
import { space } from '@/theme/tokens';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: readonly Photo[];
  size: number;
  /** Stands before the photos. */
  lead?: ReactElement;
}

/** Photos side by side. A tap opens the viewer. */
export function PhotoRow({ photos, size, lead }: Props) {
  const garden = useGarden();
  const [openId, setOpenId] = useState<string>();
  return (
    <>
      <FlatList
        horizontal
        data={photos}
        extraData={garden}
        initialNumToRender={8}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.row}
        ListHeaderComponent={lead}
        renderItem={({ item }) => (
          <PhotoTile
            photo={item}
            name={placeName(garden, item.fields)}
            size={size}
            onPress={() => setOpenId(item.id)}
          />
        )}
      />
      {openId && (
        <PhotoViewer
          photos={photos}
          photoId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: { gap: space.sm },
});
