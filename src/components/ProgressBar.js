import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../styles/theme';

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ fraction, color = colors.primary, trackColor = colors.border }) {
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
