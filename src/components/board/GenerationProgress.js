import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { colors, layout, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { FittedSquare } from '../FittedSquare';
import { BoardPreview } from './BoardPreview';

const RING_WIDTH = 8;
const MIN_RING_SIZE = 160;

/** Returns the size of the board that fits inside a ring of `ringSize`. */
function getBoardSize(shape, ringSize) {
  const innerDiameter = ringSize - 2 * (RING_WIDTH + spacing.sm);
  return Math.floor(shape === 'round' ? innerDiameter : innerDiameter / Math.SQRT2);
}

/** The growing board inside a progress ring, above the line count. */
export function GenerationProgress({ design, sequence, isPreparing }) {
  const lineCount = sequence.length - 1;
  return (
    <View style={styles.body}>
      <FittedSquare minSize={MIN_RING_SIZE} style={styles.picture}>
        {(size) => (
          <>
            <CircularProgress
              size={size}
              width={RING_WIDTH}
              fill={(lineCount / design.maxLines) * 100}
              rotation={0}
              lineCap="round"
              tintColor={colors.primary}
              backgroundColor={colors.border}
              style={styles.ring}
            />
            <BoardPreview
              board={design}
              sequence={sequence}
              lineCount={lineCount}
              size={getBoardSize(design.shape, size)}
            />
          </>
        )}
      </FittedSquare>
      <View
        accessible
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={design.maxLines}
        aria-valuenow={lineCount}
        style={[layout.centered, styles.caption]}
      >
        <View style={styles.countRow}>
          <AppText variant="display" style={styles.count}>
            {lineCount}
          </AppText>
          <AppText color={colors.textMuted}>of {design.maxLines} lines</AppText>
        </View>
        <AppText variant="small" color={colors.textMuted} isCentered>
          {isPreparing ? 'Preparing your photo…' : 'Working on your phone. No connection needed.'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  picture: { maxHeight: 560, flexGrow: 0.75 },
  ring: { position: 'absolute' },
  caption: { gap: spacing.sm },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  count: { fontVariant: ['tabular-nums'] },
});
