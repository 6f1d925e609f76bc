import { StyleSheet, View } from 'react-native';

import { colors, layout, sizes } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function describeChoice(sequence, lineNumber) {
  return lineNumber === 1
    ? 'From the first knot (line 1)'
    : `From nail ${sequence[lineNumber - 2]} (line ${lineNumber})`;
}

/** Tells apart lines with the same two nails by the nail before them. */
export function LineChoices({ sequence, lineNumbers, selectedLine, onSelect }) {
  return (
    <View role="radiogroup">
      <AppText variant="small" color={colors.textMuted}>
        These nails come up {lineNumbers.length} times. Where did the thread come from before them?
      </AppText>
      {lineNumbers.map((lineNumber) => {
        const isSelected = lineNumber === selectedLine;
        const label = describeChoice(sequence, lineNumber);
        return (
          <Touchable
            key={lineNumber}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(lineNumber)}
            style={[layout.row, styles.choice]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? colors.primary : colors.textMuted}
            />
            <AppText weight="medium" style={layout.fill}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: sizes.touchTarget },
});
