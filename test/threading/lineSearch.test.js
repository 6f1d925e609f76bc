import * as fc from 'fast-check';

import { parseLineNumber, parseNail, searchByNails } from '../../src/threading/lineSearch';
import { createTestPattern } from '../support/seedDesign';

const SEQUENCE = [0, 75, 172, 21, 75, 40];

it.each([
  [0, 75, { status: 'found', lineNumber: 1 }],
  [75, 40, { status: 'found', lineNumber: 5 }],
  [21, 172, { status: 'reversed', lineNumber: null }],
  [21, 40, { status: 'notFound', lineNumber: null }],
  [0, null, { status: 'incomplete', lineNumber: null }],
])('searches nails %p and %p with the result %j', (previousNail, lastNail, expected) => {
  expect(searchByNails(SEQUENCE, { previousNail, lastNail })).toEqual(expected);
});

it('finds any line of a pattern from its own nails', () => {
  const { sequence } = createTestPattern({ lineCount: 3000 });
  const property = fc.property(fc.integer({ min: 1, max: 3000 }), (lineNumber) => {
    const nails = { previousNail: sequence[lineNumber - 1], lastNail: sequence[lineNumber] };
    expect(searchByNails(sequence, nails).lineNumber).toBe(lineNumber);
  });
  fc.assert(property, { seed: 1 });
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
