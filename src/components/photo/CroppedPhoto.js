import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getImageLayout } from '../../board/crop';
import { usePhotoUri } from '../../hooks/usePhotoUri';

const SQUARE_CORNER_RATIO = 0.06;

/** Shows the part of a stored photo that `crop` selects, `size` points wide, in the board's shape. */
export function CroppedPhoto({ sourceImagePath, crop, shape, size }) {
  const uri = usePhotoUri(sourceImagePath);
  const borderRadius = size * (shape === 'round' ? 0.5 : SQUARE_CORNER_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label="Your cropped photo"
      style={[styles.frame, { width: size, height: size, borderRadius }]}
    >
      <Image
        source={{ uri }}
        cachePolicy="memory"
        contentFit="fill"
        style={[styles.image, getImageLayout(crop, size)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
