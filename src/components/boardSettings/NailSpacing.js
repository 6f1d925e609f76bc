import { MIN_NAIL_GAP_MM } from '../../board/boardSettings';
import { getNailGapMm } from '../../board/nailGeometry';
import { colors } from '../../styles/theme';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

/** States the gap between nails, and the count of a square board when it differs from `typedNailCount`. */
export function NailSpacing({ board, typedNailCount }) {
  const gapMm = Number(getNailGapMm(board).toFixed(1));
  const roundingText =
    board.nailCount === typedNailCount ? '' : `Rounded to ${board.nailCount} nails, ${board.nailCount / 4} a side. `;

  if (gapMm < MIN_NAIL_GAP_MM) {
    const advice = `Under ${MIN_NAIL_GAP_MM} mm they are hard to hammer and thread, so try fewer nails or a larger board.`;
    return <Notice tone="warning" message={`${roundingText}Nails are only ${gapMm} mm apart. ${advice}`} />;
  }
  return (
    <AppText variant="caption" color={colors.textMuted}>
      {`${roundingText}Nails are ${gapMm} mm apart.`}
    </AppText>
  );
}
