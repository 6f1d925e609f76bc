import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

const STEP_LABELS = ['Photo', 'Crop', 'Board'];

/** Shows the position in the new-design flow; `step` is 1-based. */
export function FlowSteps({ step }) {
  return (
    <View accessible aria-label={`Step ${step} of ${STEP_LABELS.length}`} style={styles.steps}>
      {STEP_LABELS.map((label, index) => (
        <View key={label} style={[layout.fill, styles.step]}>
          <ProgressBar fraction={index < step ? 1 : 0} />
          <AppText variant="caption" weight="medium" color={index < step ? colors.primary : colors.textMuted} isCompact>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.sm },
  step: { gap: spacing.xs },
});
