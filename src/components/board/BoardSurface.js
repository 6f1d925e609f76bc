import { View } from 'react-native';

import { boardColors, layout, shadows } from '../../styles/theme';

const SQUARE_CORNER_FRACTION = 0.025;

/** The bare board, `size` points across. */
export function BoardSurface({ board, size, hasShadow = true, style, children, ...props }) {
  const palette = boardColors[board.threadColour];
  const surfaceStyle = {
    width: size,
    height: size,
    borderRadius: size * (board.shape === 'round' ? 0.5 : SQUARE_CORNER_FRACTION),
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.board,
  };
  return (
    <View style={[layout.centered, surfaceStyle, hasShadow && shadows.board, style]} {...props}>
      {children}
    </View>
  );
}
