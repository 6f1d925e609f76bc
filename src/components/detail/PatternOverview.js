import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeBoard } from '../../board/describeBoard';
import { describeStopReason, getPatternStats } from '../../board/describePattern';
import { useBoardDrawing } from '../../hooks/useBoardDrawing';
import { useSettings } from '../../hooks/useSettings';
import { colors, layout, radii, shadows, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { BoardSurface } from '../board/BoardSurface';
import { PatternPicture } from '../board/PatternPicture';
import { FittedSquare } from '../FittedSquare';
import { Icon } from '../Icon';
import { StatRow } from '../StatRow';
import { Touchable } from '../Touchable';
import { ActionTile } from './ActionTile';

/** The body of Design detail for a pattern with lines. */
export function PatternOverview({ design, pattern }) {
  const { navigate } = useNavigation();
  const { units } = useSettings().settings;
  const drawing = useBoardDrawing(design);
  const openScreen = (routeName) => navigate(routeName, { designId: design.id });

  return (
    <>
      <FittedSquare minSize={240}>
        {(size) => (
          <Touchable aria-label="Zoom in on the pattern" onPress={() => openScreen('Zoom')}>
            <BoardSurface board={design} size={size}>
              <PatternPicture drawing={drawing} sequence={pattern.sequence} />
            </BoardSurface>
            <View style={styles.zoomBadge}>
              <Icon name="expand-outline" size={18} />
            </View>
          </Touchable>
        )}
      </FittedSquare>
      <AppText variant="caption" color={colors.textMuted} isCentered>
        {describeBoard(design, units)}
      </AppText>
      <View style={layout.card}>
        <View style={styles.stats}>
          <StatRow stats={getPatternStats(pattern)} />
        </View>
        <AppText variant="caption" color={colors.textMuted} isCentered style={styles.stopReason}>
          {describeStopReason(pattern)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <ActionTile icon="play-outline" label="Replay build" onPress={() => openScreen('Replay')} />
        <ActionTile icon="print-outline" label="Print template" onPress={() => openScreen('PrintTemplate')} />
        <ActionTile icon="create-outline" label="Edit settings" onPress={() => openScreen('BoardSettings')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoomBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  stats: { padding: spacing.md },
  stopReason: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
