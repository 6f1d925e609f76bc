import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { parseNail, searchByNails } from '../threading/lineSearch';

/** Searches `sequence` for the fields `previousNail` and `lastNail` of `form`. `selectedLine` is a match, or null. */
export function useNailSearch({ form, sequence, nailCount, currentLine }) {
  const [previousText, lastText] = useWatch({ control: form.control, name: ['previousNail', 'lastNail'] });
  const [chosenLine, setChosenLine] = useState(null);
  const previousNail = parseNail(previousText, nailCount);
  const lastNail = parseNail(lastText, nailCount);
  const { status, lineNumbers } = searchByNails(sequence, { previousNail, lastNail, currentLine });

  function swapNails() {
    form.setValue('previousNail', lastText);
    form.setValue('lastNail', previousText);
  }

  return {
    rules: { validate: (text) => text === '' || parseNail(text, nailCount) !== null || `Nail 0–${nailCount - 1}` },
    previousNail,
    lastNail,
    status,
    lineNumbers,
    selectedLine: lineNumbers.includes(chosenLine) ? chosenLine : (lineNumbers[0] ?? null),
    selectLine: setChosenLine,
    swapNails,
  };
}
