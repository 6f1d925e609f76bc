import { useWatch } from 'react-hook-form';

import { parseNail, searchByNails } from '../threading/lineSearch';

/** Searches `sequence` for the fields `previousNail` and `lastNail` of `form`. `lineNumber` is the match, or null. */
export function useNailSearch({ form, sequence, nailCount }) {
  const [previousText, lastText] = useWatch({ control: form.control, name: ['previousNail', 'lastNail'] });
  const previousNail = parseNail(previousText, nailCount);
  const lastNail = parseNail(lastText, nailCount);
  const { status, lineNumber } = searchByNails(sequence, { previousNail, lastNail });

  function swapNails() {
    form.setValue('previousNail', lastText);
    form.setValue('lastNail', previousText);
  }

  return {
    rules: { validate: (text) => text === '' || parseNail(text, nailCount) !== null || `Nail 0–${nailCount - 1}` },
    previousNail,
    lastNail,
    status,
    lineNumber,
    swapNails,
  };
}
