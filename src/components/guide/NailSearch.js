import { StyleSheet, View } from 'react-native';

import { useNailSearch } from '../../hooks/useNailSearch';
import { colors, layout } from '../../styles/theme';
import { isDistantLine } from '../../threading/lineSearch';
import { AppText } from '../AppText';
import { FormField } from '../FormField';
import { Notice } from '../Notice';
import { ContinueButton } from './ContinueButton';

function describeThreadedLine({ sequence, lineCount }, lineNumber) {
  const nextStep = lineNumber === lineCount ? 'It is the last one.' : `Next is nail ${sequence[lineNumber + 1]}.`;
  return `That was line ${lineNumber}. ${nextStep}`;
}

export function NailSearch({ form, pattern, nailCount, currentLine, onMoveToLine }) {
  const search = useNailSearch({ form, sequence: pattern.sequence, nailCount });
  const { previousNail, lastNail, lineNumber } = search;
  const fieldProps = { control: form.control, rules: search.rules, keyboardType: 'number-pad', style: layout.fill };
  return (
    <>
      <AppText variant="small" color={colors.textMuted}>
        Follow the thread back and enter the last two nails it went round.
      </AppText>
      <View style={[layout.row, styles.fields]}>
        <FormField name="previousNail" label="Nail before" {...fieldProps} />
        <FormField name="lastNail" label="Last nail" {...fieldProps} />
      </View>
      {lineNumber !== null && <Notice tone="success" message={describeThreadedLine(pattern, lineNumber)} />}
      {lineNumber !== null && isDistantLine(lineNumber, currentLine) && (
        <Notice
          tone="warning"
          message={`That is a long way from line ${currentLine}, where the guide is now. Check both nails first.`}
        />
      )}
      {search.status === 'reversed' && (
        <Notice
          tone="warning"
          message={`No line runs from nail ${previousNail} to nail ${lastNail}, but one runs the other way.`}
          action={{ label: 'Swap the nails', onPress: search.swapNails }}
        />
      )}
      {search.status === 'notFound' && (
        <Notice
          tone="warning"
          message={`No line joins nails ${previousNail} and ${lastNail}. Check both numbers, or unwind one nail and try again.`}
        />
      )}
      <ContinueButton
        lineNumber={lineNumber === null ? null : lineNumber + 1}
        lineCount={pattern.lineCount}
        onMoveToLine={onMoveToLine}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
