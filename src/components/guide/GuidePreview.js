import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { countThreadedLines } from '../../threading/steps';
import { BoardPreview } from '../board/BoardPreview';
import { FittedSquare } from '../FittedSquare';

const MIN_LEGIBLE_SIZE = 64;

/** Takes the space that the rest of the guide leaves, and is hidden when that is too little. */
export function GuidePreview({ design, pattern, progress }) {
  return (
    <FittedSquare style={styles.space}>
      {(size) =>
        size >= MIN_LEGIBLE_SIZE && (
          <BoardPreview
            board={design}
            sequence={pattern.sequence}
            lineCount={countThreadedLines(progress)}
            highlightedLine={progress.currentLine}
            size={size}
          />
        )
      }
    </FittedSquare>
  );
}

const styles = StyleSheet.create({
  space: { marginVertical: spacing.xs, overflow: 'hidden' },
});
