import * as fc from 'fast-check';

import { drawSheet } from '../../src/template/drawSheet';
import { layOutTemplate } from '../../src/template/templateLayout';
import { DESIGN, TEMPLATE_ARBITRARY } from './templateCases';

function layOutBoard({ paper, ...board }) {
  return layOutTemplate({ ...DESIGN, ...board }, paper);
}

function assertForAllLayouts(check, numRuns) {
  fc.assert(
    fc.property(fc.noBias(TEMPLATE_ARBITRARY), (testCase) => check(layOutBoard(testCase))),
    { seed: 11, numRuns },
  );
}

function countNeighbours(sheet, sheets) {
  return sheets.filter(({ row, column }) => Math.abs(row - sheet.row) + Math.abs(column - sheet.column) === 1).length;
}

function countDistinct(sheets, key) {
  return new Set(sheets.map((sheet) => sheet[key])).size;
}

it.each([
  ['round', 190, 'A4', 1],
  ['round', 191, 'A4', 2],
  ['square', 195, 'Letter', 1],
  ['round', 300, 'A4', 4],
  ['round', 500, 'A4', 6],
  ['round', 500, 'Letter', 6],
  ['square', 544, 'A4', 6],
  ['square', 550, 'A4', 8],
  ['square', 1200, 'A4', 20],
  ['round', 1200, 'Letter', 20],
])('takes a %s board of %d mm on %s to %d sheets', (shape, boardSizeMm, paper, expectedCount) => {
  expect(layOutBoard({ shape, boardSizeMm, nailCount: 200, paper }).sheets).toHaveLength(expectedCount);
});

it('leaves out the sheet in the middle of a 3 × 3 grid', () => {
  const { sheets } = layOutBoard({ shape: 'square', boardSizeMm: 550, nailCount: 200, paper: 'A4' });
  expect(sheets.map(({ label }) => label)).toEqual(['A1', 'A2', 'A3', 'B1', 'B3', 'C1', 'C2', 'C3']);
});

it('says why a sheet without nails is printed', () => {
  const layout = layOutBoard({ shape: 'round', boardSizeMm: 911, nailCount: 60, paper: 'A4' });
  const pages = layout.sheets.map((sheet) => drawSheet(layout, sheet).shapes);
  const pagesWithoutDots = pages.filter((shapes) => !shapes.some(({ type }) => type === 'dot'));
  expect(pagesWithoutDots).not.toHaveLength(0);
  for (const shapes of pagesWithoutDots) {
    expect(shapes.map(({ text }) => text)).toContain('No nails: it links two sheets.');
  }
});

it('never takes more sheets than the border of the grid has', () => {
  assertForAllLayouts(({ sheets }) => {
    const [rowCount, columnCount] = [countDistinct(sheets, 'row'), countDistinct(sheets, 'column')];
    const innerCount = Math.max(0, rowCount - 2) * Math.max(0, columnCount - 2);
    expect(sheets.length).toBeLessThanOrEqual(rowCount * columnCount - innerCount);
  }, 200);
});

it('joins every sheet of a template with four or more to at least two others, unless it is alone in its row or column', () => {
  assertForAllLayouts(({ sheets }) => {
    fc.pre(sheets.length >= 4);
    const isAloneInRowOrColumn = (sheet) =>
      ['row', 'column'].some((key) => sheets.filter((other) => other[key] === sheet[key]).length === 1);
    expect(sheets.filter((sheet) => !isAloneInRowOrColumn(sheet) && countNeighbours(sheet, sheets) < 2)).toEqual([]);
  }, 200);
});

it('finds room for the label and calibration bar on every sheet', () => {
  assertForAllLayouts((layout) => {
    for (const sheet of layout.sheets) {
      const texts = drawSheet(layout, sheet).shapes.map(({ text }) => text);
      expect(texts).toEqual(expect.arrayContaining([sheet.label, '100 mm']));
    }
  }, 60);
});
