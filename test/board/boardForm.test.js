import * as fc from 'fast-check';

import { formatBoardForm, getCopyName, parseBoardForm } from '../../src/board/boardForm';
import { DEFAULT_BOARD, isPatternStale } from '../../src/board/boardSettings';

const DESIGN = { name: 'Portrait', ...DEFAULT_BOARD, crop: { x: 0, y: 0, w: 1, h: 1 } };

function parseChanges(changes, units = 'mm') {
  return parseBoardForm({ ...formatBoardForm(DESIGN, units), ...changes }, units);
}

describe('parseBoardForm', () => {
  it.each([
    ['threadMm', '0,25', 0.25],
    ['threadMm', '.5', 0.5],
    ['threadMm', '0.1', 0.1],
    ['threadMm', '2.', 2],
    ['nailCount', ' 200 ', 200],
    ['nailCount', '\u00a0240\n', 240],
    ['nailCount', '２４０', 240],
    ['nailCount', '060', 60],
    ['maxLines', '3,000', 3000],
    ['maxLines', '6 000', 6000],
    ['boardSizeMm', '457,2', 457.2],
    ['boardSizeMm', '1200', 1200],
    ['boardSizeMm', '1,000', 1000],
    ['name', '  Grandma   Ann ', 'Grandma Ann'],
  ])('reads %s %j as %j', (field, text, expected) => {
    expect(parseChanges({ [field]: text }).values[field]).toBe(expected);
  });

  it.each([
    ['nailCount', '59', 'Nail count 60–400'],
    ['nailCount', '401', 'Nail count 60–400'],
    ['nailCount', '200.5', 'Nail count 60–400'],
    ['nailCount', '0x64', 'Nail count 60–400'],
    ['nailCount', '', 'Nail count 60–400'],
    ['boardSizeMm', '1e3', 'Diameter 150–1200 mm'],
    ['boardSizeMm', '149.9', 'Diameter 150–1200 mm'],
    ['boardSizeMm', '-500', 'Diameter 150–1200 mm'],
    ['threadMm', '0.09', 'Thread thickness 0.1–2 mm'],
    ['threadMm', '0.2.5', 'Thread thickness 0.1–2 mm'],
    ['maxLines', '12abc', 'Max lines 500–6000'],
    ['maxLines', '600,5', 'Max lines 500–6000'],
    ['name', '\u200b', 'Name 1–60 characters'],
    ['name', '   ', 'Name 1–60 characters'],
    ['name', 'x'.repeat(61), 'Name 1–60 characters'],
  ])('rejects %s %j with "%s"', (field, text, expected) => {
    expect(parseChanges({ [field]: text }).errors).toEqual({ [field]: expected });
  });

  it('counts an emoji in the name as one character', () => {
    expect(parseChanges({ name: '🧵'.repeat(60) }).errors).toEqual({});
  });

  it('rounds the nail count of a square board', () => {
    expect(parseChanges({ shape: 'square', nailCount: '202' }).values.nailCount).toBe(204);
  });

  it('reads the size in cm', () => {
    expect(parseChanges({ boardSizeMm: '45,7' }, 'cm').values.boardSizeMm).toBe(457);
  });

  it('states the range of a square in cm', () => {
    expect(parseChanges({ shape: 'square', boardSizeMm: '500' }, 'cm').errors).toEqual({
      boardSizeMm: 'Side 15–120 cm',
    });
  });

  it('returns any size unchanged after showing it in either unit', () => {
    const sizes = fc.integer({ min: 150000, max: 1200000 }).map((micrometres) => micrometres / 1000);
    const property = fc.property(sizes, fc.constantFrom('mm', 'cm'), (boardSizeMm, units) => {
      const form = formatBoardForm({ ...DESIGN, boardSizeMm }, units);

      expect(parseBoardForm(form, units).values.boardSizeMm).toBe(boardSizeMm);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('getCopyName', () => {
  it.each([
    ['Portrait', 'Portrait (copy)'],
    ['🧵'.repeat(60), `${'🧵'.repeat(53)} (copy)`],
  ])('names a copy of %s', (name, expected) => {
    expect(getCopyName(name)).toBe(expected);
  });
});

describe('isPatternStale', () => {
  it.each([
    [{ name: 'Other' }, false],
    [{ crop: { x: 0, y: 0, w: 1, h: 1 } }, false],
    [{ crop: { x: 0.1, y: 0, w: 0.9, h: 0.9 } }, true],
    [{ shape: 'square' }, true],
    [{ boardSizeMm: 501 }, true],
    [{ nailCount: 201 }, true],
    [{ threadMm: 0.25 }, true],
    [{ threadColour: 'white' }, true],
    [{ maxLines: 3001 }, true],
  ])('for the change %j returns %s', (changes, expected) => {
    expect(isPatternStale(DESIGN, { ...DESIGN, ...changes })).toBe(expected);
  });
});
