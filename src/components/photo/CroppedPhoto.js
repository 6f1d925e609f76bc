import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getImageLayout } from '../../board/crop';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { colors } from '../../styles/theme';
import { CORNER_FRACTIONS } from '../board/BoardSurface';

/** Shows the part of a stored photo that `crop` selects, `size` points wide, in the board's shape. */
export function CroppedPhoto({ sourceImagePath, crop, shape, size }) {
  const uri = usePhotoUri(sourceImagePath);
  const borderRadius = size * CORNER_FRACTIONS[shape];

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
  frame: { overflow: 'hidden', backgroundColor: colors.photoGround },
  image: { position: 'absolute' },
});
