import { createBox } from '../../src/template/boxes';
import { describeSheetNails } from '../../src/template/describeSheet';

const SHEET = { tileBox: createBox(0, 0, 190, 277) };

it.each([
  [[], 'No nails: it links two sheets'],
  [[4], 'Nail 4'],
  [[2, 3, 4], 'Nails 2–4'],
  [[0, 1, 8, 9], 'Nails 0–1, 8–9'],
  [[0, 7, 8, 9], 'Nails 0, 7–9'],
])('describes a sheet with the nails %j as "%s"', (numbersOnSheet, expected) => {
  const nails = Array.from({ length: 10 }, (_, number) => ({
    number,
    box: createBox(numbersOnSheet.includes(number) ? 50 : 188, 50, 5, 5),
  }));
  expect(describeSheetNails({ nails }, SHEET)).toBe(expected);
});
