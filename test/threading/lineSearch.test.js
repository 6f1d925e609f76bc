import * as fc from 'fast-check';

import { findLineNumbers, parseLineNumber, parseNail, searchByNails } from '../../src/threading/lineSearch';

const SEQUENCE = [0, 75, 172, 21, 75, 172, 40, 75, 172];

describe('findLineNumbers', () => {
  it.each([
    ['finds the first line', 0, 75, 5, [1]],
    ['finds nothing for nails that no line joins', 21, 40, 5, []],
    ['finds nothing for a line in the opposite direction', 21, 172, 5, []],
    ['puts the repeat nearest to the reference line first', 75, 172, 7, [8, 5, 2]],
    ['puts the earlier of two equally near repeats first', 75, 172, 5, [5, 2, 8]],
  ])('%s', (_, fromNail, toNail, referenceLine, expected) => {
    expect(findLineNumbers(SEQUENCE, fromNail, toNail, referenceLine)).toEqual(expected);
  });

  it('finds every line of any sequence from its own nails', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(5), { minLength: 2, maxLength: 60 }), fc.nat(), (sequence, offset) => {
        const lineNumber = 1 + (offset % (sequence.length - 1));
        expect(findLineNumbers(sequence, sequence[lineNumber - 1], sequence[lineNumber], lineNumber)[0]).toBe(
          lineNumber,
        );
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [172, 21, { status: 'found', lineNumbers: [3] }],
  [21, 172, { status: 'reversed', lineNumbers: [] }],
  [21, 40, { status: 'notFound', lineNumbers: [] }],
  [0, null, { status: 'incomplete', lineNumbers: [] }],
])('searches nails %p and %p with the result %j', (previousNail, lastNail, expected) => {
  expect(searchByNails(SEQUENCE, { previousNail, lastNail, currentLine: 5 })).toEqual(expected);
});

it.each([
  ['0', 0],
  [' 199 ', 199],
  ['200', null],
  ['-1', null],
  ['7.5', null],
  ['', null],
])('parses nail "%s" of 200 as %p', (text, expected) => {
  expect(parseNail(text, 200)).toBe(expected);
});

it.each([
  ['1', 1],
  ['3,000', 3000],
  ['0', null],
  ['3001', null],
  ['end', null],
])('parses line "%s" of 3000 as %p', (text, expected) => {
  expect(parseLineNumber(text, 3000)).toBe(expected);
});
