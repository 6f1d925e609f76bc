import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clamp } from '../../board/clamp';
import { colors, maxFontScales, spacing } from '../../styles/theme';
import { formatInstruction, formatSpokenInstruction, formatUpcomingNails } from '../../threading/instructions';
import { AppText } from '../AppText';
import { NailNumeral } from './NailNumeral';

// The width of the longest instruction at the default text size. Wrapping would move the numeral between lines.
const MAX_INSTRUCTION_WIDTH = 280;

export function GuideInstruction({ instruction, onPress }) {
  const fittedScale = (useWindowDimensions().width - 2 * spacing.lg) / MAX_INSTRUCTION_WIDTH;
  return (
    <View style={styles.instruction}>
      <AppText
        aria-label={formatSpokenInstruction(instruction)}
        variant="heading"
        weight="medium"
        color={colors.onDark}
        isCentered
        maxFontSizeMultiplier={clamp(fittedScale, 1, maxFontScales.control)}
      >
        {formatInstruction(instruction)}
      </AppText>
      <NailNumeral nail={instruction.toNail} onPress={onPress} />
      <AppText color={colors.onDarkMuted} isCentered isCompact>
        {formatUpcomingNails(instruction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { flexShrink: 1 },
});
