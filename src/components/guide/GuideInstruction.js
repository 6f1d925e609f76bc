import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme';
import { formatInstruction, formatSpokenInstruction, formatUpcomingNails } from '../../threading/instructions';
import { AppText } from '../AppText';
import { NailNumeral } from './NailNumeral';

export function GuideInstruction({ instruction, onPress }) {
  return (
    <View style={styles.instruction}>
      <AppText
        aria-label={formatSpokenInstruction(instruction)}
        variant="heading"
        weight="medium"
        color={colors.onDark}
        isCentered
        isCompact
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
