import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme';
import { CALIBRATION_BAR_MM, getTickLengthsMm } from '../../template/calibrationBars';
import { AppText } from '../AppText';
import { Card } from '../Card';

const TICK_POINTS_PER_MM = 4;

export function CalibrationNote({ paper }) {
  return (
    <Card>
      <AppText role="heading" weight="bold">
        Print at 100%, single-sided
      </AppText>
      <View>
        <View style={styles.bar}>
          {getTickLengthsMm(CALIBRATION_BAR_MM).map((lengthMm, index) => (
            <View key={index} style={[styles.tick, { height: lengthMm * TICK_POINTS_PER_MM }]} />
          ))}
        </View>
        <AppText variant="caption" isCentered>
          {CALIBRATION_BAR_MM} mm
        </AppText>
      </View>
      <AppText variant="small" color={colors.textMuted}>
        Choose {paper} in the print dialog too. Measure this bar on the paper before you hammer.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    borderBottomWidth: 2,
    borderBottomColor: colors.text,
  },
  tick: { width: 1, backgroundColor: colors.text },
});
