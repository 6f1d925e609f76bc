import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { roundNailCount } from '../../board/nailGeometry';
import { SegmentedControl } from '../SegmentedControl';
import { LineNumberSearch } from './LineNumberSearch';
import { NailSearch } from './NailSearch';

const MODES = [
  { value: 'nails', label: 'By last nails' },
  { value: 'line', label: 'By line number' },
];

export function LineSearch({ design, pattern, currentLine, onMoveToLine }) {
  const [mode, setMode] = useState('nails');
  // One form for both modes, so that switching keeps what was typed.
  const form = useForm({ mode: 'onChange', defaultValues: { previousNail: '', lastNail: '', lineNumber: '' } });
  return (
    <>
      <SegmentedControl label="Find your place" options={MODES} value={mode} onChange={setMode} />
      {mode === 'nails' ? (
        <NailSearch
          form={form}
          pattern={pattern}
          nailCount={roundNailCount(design)}
          currentLine={currentLine}
          onMoveToLine={onMoveToLine}
        />
      ) : (
        <LineNumberSearch form={form} pattern={pattern} onMoveToLine={onMoveToLine} />
      )}
    </>
  );
}
