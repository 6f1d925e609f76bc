import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../../styles/theme';
import { formatTimeLeft } from '../../threading/pace';
import { countThreadedLines } from '../../threading/steps';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

export function GuideProgress({ progress, lineCount }) {
  const threadedLineCount = countThreadedLines(progress);
  return (
    <View style={styles.progress}>
      <View accessible style={[layout.row, styles.labels]}>
        <AppText variant="small" color={colors.onDarkMuted} isCompact>
          {progress.currentLine} of {lineCount}
        </AppText>
        <AppText variant="small" color={colors.onDarkMuted} isCompact>
          {formatTimeLeft(lineCount - threadedLineCount, progress.secondsPerLine)}
        </AppText>
      </View>
      <ProgressBar fraction={threadedLineCount / lineCount} color={colors.accent} trackColor={colors.darkBorder} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  labels: { justifyContent: 'space-between' },
});
