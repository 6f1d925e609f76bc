import { containsBox } from './boxes';

/** Returns text such as "6 sheets". */
export function describeSheetCount({ sheets }) {
  return sheets.length === 1 ? '1 sheet' : `${sheets.length} sheets`;
}

/** Returns text such as "Nails 0–12, 188–199" for the nails that are whole on `sheet`. */
export function describeSheetNails({ nails }, sheet) {
  const numbers = nails.filter((nail) => containsBox(sheet.tileBox, nail.box)).map((nail) => nail.number);
  if (numbers.length === 0) return 'No nails: it links two sheets';
  if (numbers.length === 1) return `Nail ${numbers[0]}`;

  const firsts = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const lasts = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  const ranges = firsts.map((first, index) => (first === lasts[index] ? first : `${first}–${lasts[index]}`));
  return `Nails ${ranges.join(', ')}`;
}
