import { useWatch } from 'react-hook-form';

import { colors } from '../../styles/theme';
import { getInstruction } from '../../threading/instructions';
import { parseLineNumber } from '../../threading/lineSearch';
import { AppText } from '../AppText';
import { FormField } from '../FormField';
import { Notice } from '../Notice';
import { ContinueButton } from './ContinueButton';

function describeLine({ lineNumber, fromNail, toNail }) {
  return `Line ${lineNumber} runs from nail ${fromNail} to nail ${toNail}.`;
}

export function LineNumberSearch({ form: { control }, pattern: { sequence, lineCount }, onMoveToLine }) {
  const lineNumber = parseLineNumber(useWatch({ control, name: 'lineNumber' }), lineCount);
  const validateLineNumber = (text) =>
    text === '' || parseLineNumber(text, lineCount) !== null || `Line 1–${lineCount}`;
  return (
    <>
      <AppText variant="small" color={colors.textMuted}>
        Enter the line you want to thread next.
      </AppText>
      <FormField
        control={control}
        name="lineNumber"
        rules={{ validate: validateLineNumber }}
        label="Line number"
        suffix={`of ${lineCount}`}
        keyboardType="number-pad"
      />
      {lineNumber !== null && <Notice tone="success" message={describeLine(getInstruction(sequence, lineNumber))} />}
      <ContinueButton lineNumber={lineNumber} lineCount={lineCount} onMoveToLine={onMoveToLine} />
    </>
  );
}
