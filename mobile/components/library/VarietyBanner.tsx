import type { Variety } from '@dahlia/domain/library/variety';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlowerPicture } from '@/components/photos/FlowerPicture';
import { radius } from '@/theme/tokens';

const HEIGHT = 220;

interface Props {
  variety: Variety;
}

export function VarietyBanner({ variety }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlowerPicture
          traits={variety}
          mediaId={variety.thumbnailId}
          size={width}
          height={HEIGHT}
          seed={variety.id}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, borderRadius: radius.panel, overflow: 'hidden' },
});
