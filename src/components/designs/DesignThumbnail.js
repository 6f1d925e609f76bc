import { Image } from 'expo-image';
import { View } from 'react-native';

import { useThumbnailUri } from '../../hooks/useThumbnailUri';
import { BoardSurface, PICTURE_FRACTION } from '../board/BoardSurface';
import { CroppedPhoto } from '../photo/CroppedPhoto';

function PatternImage({ design, size }) {
  const uri = useThumbnailUri(design);
  const style = { width: size, height: size, borderRadius: design.shape === 'round' ? size / 2 : 0 };
  return <Image source={{ uri }} cachePolicy="memory" style={style} />;
}

/** The stored picture of the pattern, or the cropped photo while there is none. */
export function DesignThumbnail({ design, size }) {
  const pictureSize = Math.round(size * PICTURE_FRACTION);
  return (
    <View aria-hidden>
      <BoardSurface board={design} size={size} hasShadow={false}>
        {design.status === 'ready' ? (
          <PatternImage design={design} size={pictureSize} />
        ) : (
          <CroppedPhoto {...design} size={pictureSize} />
        )}
      </BoardSurface>
    </View>
  );
}
