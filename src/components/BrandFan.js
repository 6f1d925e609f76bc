import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getBrandFanPath } from '../styles/brandMark';
import { colors } from '../styles/theme';

/** The brand mark, in the top-right corner of its parent. */
export function BrandFan({ width, height }) {
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={width} height={height}>
        <Path d={getBrandFanPath({ width, height, lineCount: 22 })} stroke={colors.accent} strokeOpacity={0.55} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
