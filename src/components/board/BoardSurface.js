import { View } from 'react-native';

import { boardColors, layout, shadows } from '../../styles/theme';

/** Corner radius over size, by shape. */
export const CORNER_FRACTIONS = { round: 0.5, square: 0.025 };

/** The size of a photo or thumbnail on a board, over the board's. */
export const PICTURE_FRACTION = 0.94;

/** The bare board, `size` points across. */
export function BoardSurface({ board, size, hasShadow = true, children, ...props }) {
  const palette = boardColors[board.threadColour];
  const surfaceStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_FRACTIONS[board.shape],
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.board,
  };
  return (
    <View style={[layout.centered, surfaceStyle, hasShadow && shadows.board]} {...props}>
      {children}
    </View>
  );
}
