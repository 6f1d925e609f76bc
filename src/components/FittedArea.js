import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/theme';

/** Takes the free space of a column, at least `minHeight`, and centres `children({ width, height })` in it. */
export function FittedArea({ minHeight = 0, style, children }) {
  const [availableSize, setAvailableSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen has no width; keeping the size avoids a redraw when it returns.
    if (width > 0) setAvailableSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} style={[styles.area, { minHeight }, style]}>
      <View style={[StyleSheet.absoluteFill, layout.centered, !availableSize && styles.unmeasured]}>
        {children(availableSize ?? { width: minHeight, height: minHeight })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignSelf: 'stretch' },
  unmeasured: { opacity: 0 },
});
