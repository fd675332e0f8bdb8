import type { Traits } from '@dahlia/domain/library/variety';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlowerPicture } from '@/components/photos/FlowerPicture';
import { radius } from '@/theme/tokens';

const HEIGHT = 220;

interface Props {
  traits: Traits;
  mediaId?: string | null;
  seed?: string;
}

/** A dahlia's photo or drawing, across the page. */
export function VarietyBanner(picture: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <FlowerPicture {...picture} size={width} height={HEIGHT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, borderRadius: radius.panel, overflow: 'hidden' },
});
