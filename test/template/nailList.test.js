import * as fc from 'fast-check';

import { createNailList } from '../../src/template/nailList';
import { DESIGN } from './templateCases';

function createList(sequence, design = DESIGN) {
  return createNailList({ design, pattern: { sequence, lineCount: sequence.length - 1, threadLengthM: 4.2 } });
}

it('lists the board values and the nails in numbered rows of ten', () => {
  expect(createList([0, 87, 23, 140, 17, 67, 192, 32, 75, 172, 21, 5, 110])).toBe(
    [
      'The General',
      'Threadlight nail list',
      '',
      'Board: Round, 500 mm across',
      'Nails: 200, 7.7 mm apart',
      'Thread to buy: 0.5 mm black, at least 5 m',
      'Lines: 12',
      '',
      'Nail 0 is at the top and the numbers run clockwise.',
      '',
      'Tie the thread to nail 0, then take it round each nail in turn.',
      'Each row starts with its line numbers.',
      '',
      ' 1-10:   87  23 140  17  67   192  32  75 172  21',
      '11-12:    5 110',
      '',
      'Tie off at nail 110.',
      '',
    ].join('\n'),
  );
});

it('gives the rounded nail count and the starting corner of a square board', () => {
  const list = createList([0, 90], { ...DESIGN, shape: 'square', nailCount: 203 });
  expect(list).toContain('Nails: 204, 9.6 mm apart');
  expect(list).toContain('Nail 0 is in the top-left corner');
});

it('says so when the pattern has no lines', () => {
  expect(createList([0])).toMatch(/clockwise\.\n\nThis pattern has no lines\.\n$/);
});

it('keeps a name in any script, on one line', () => {
  expect(createList([0, 90], { ...DESIGN, name: 'Бабушка\n❤️' }).split('\n')[0]).toBe('Бабушка ❤️');
});

it('lists the nail that ends line n at position n', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(399), { minLength: 2, maxLength: 1200, size: 'max' }), (sequence) => {
      const parsed = [sequence[0]];
      for (const [, firstLine, nails] of createList(sequence).matchAll(/^ *(\d+)-\d+:(.*)$/gm)) {
        nails.match(/\d+/g).forEach((nail, index) => (parsed[Number(firstLine) + index] = Number(nail)));
      }
      expect(parsed).toEqual(sequence);
    }),
    { seed: 3, numRuns: 30 },
  );
});
