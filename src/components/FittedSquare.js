import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/theme';

/** Takes the free space of a column and centres `children(size)` in it, `size` being the largest square that fits. */
export function FittedSquare({ minSize = 0, style, children }) {
  const [size, setSize] = useState(minSize);

  function handleLayout({ nativeEvent }) {
    const fittedSize = Math.floor(Math.min(nativeEvent.layout.width, nativeEvent.layout.height));
    // A hidden screen measures 0; keeping the size avoids a redraw when it returns.
    if (fittedSize > 0) setSize(fittedSize);
  }

  return (
    <View onLayout={handleLayout} style={[styles.space, { minHeight: minSize }, style]}>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, alignSelf: 'stretch' },
});
