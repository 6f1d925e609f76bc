import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatThreadLength } from '../../board/describePattern';
import { roundNailCount } from '../../board/nailGeometry';
import { useGoBack } from '../../hooks/useGoBack';
import { colors, layout, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { BoardPreview } from '../board/BoardPreview';
import { BrandFan } from '../BrandFan';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Screen } from '../Screen';
import { StatRow } from '../StatRow';
import { GuideNotice } from './GuideNotice';
import { TipList } from './TipList';

// The board takes the height that the rest of the screen leaves, but never less than this fraction.
const MIN_BOARD_HEIGHT_FRACTION = 0.36;
const RESERVED_HEIGHT = 580;

function getBoardSize({ width, height }) {
  const maxWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
  return Math.min(maxWidth, Math.max(height - RESERVED_HEIGHT, height * MIN_BOARD_HEIGHT_FRACTION));
}

function getTieOffTips(lastNail) {
  return [
    {
      icon: 'link-outline',
      title: `Tie off at nail ${lastNail}`,
      text: 'Keep the thread taut, wind it round three times and knot it twice.',
    },
    {
      icon: 'cut-outline',
      title: 'Glue, then trim',
      text: 'Put a drop of clear glue on both knots. Cut the ends once it is dry.',
    },
  ];
}

export function GuideCompletion({ design, pattern, isProgressUnsaved, onMoveBack, onRestart }) {
  const goBack = useGoBack();
  const boardSize = getBoardSize(useWindowDimensions());
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const { sequence, lineCount, threadLengthM } = pattern;
  const stats = [
    { value: lineCount, label: 'lines' },
    { value: formatThreadLength(threadLengthM), label: 'of thread' },
    { value: roundNailCount(design), label: 'nails' },
  ];

  const footer = (
    <View style={layout.row}>
      <Button label="Step back" icon="arrow-undo" variant="dark" onPress={onMoveBack} style={layout.fill} />
      <Button label="Done" variant="accent" onPress={goBack} style={layout.fill} />
    </View>
  );

  return (
    <Screen title={design.name} isDark footer={footer}>
      <GuideNotice isProgressUnsaved={isProgressUnsaved} />
      <View style={layout.centered}>
        <BoardPreview board={design} sequence={sequence} lineCount={lineCount} size={boardSize} />
      </View>
      <View style={styles.summary}>
        <BrandFan width={120} height={72} />
        <AppText role="heading" variant="display" color={colors.accent} isCentered isCompact>
          You made it!
        </AppText>
        <StatRow stats={stats} isDark />
      </View>
      <TipList tips={getTieOffTips(sequence[lineCount])} isDark />
      <Button label="Thread it again" variant="textOnDark" onPress={() => setIsConfirmingRestart(true)} />
      {isConfirmingRestart && (
        <Dialog
          title="Thread it again?"
          message="The guide goes back to the first knot, and this design is no longer marked as finished."
          actions={[{ label: 'Start again', onPress: onRestart }]}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
    overflow: 'hidden',
  },
});
