import { walkNails } from '../../src/generator/walk';
import { BOARD, getLines } from './fixtures';

/** Walks a residual in which every line scores `getScore(number of lines drawn so far)`. */
function walkWithScores(getScore, settings = BOARD, isCancelled = undefined) {
  let lineCount = 0;
  const residual = { scoreLine: () => getScore(lineCount), subtractLine: () => lineCount++ };
  const reports = [];
  const walk = walkNails({ residual, settings, isCancelled, onProgress: (report) => reports.push(report) });
  return { walk, reports, drawnLineCount: lineCount };
}

const getReportedNails = (reports) => reports.flatMap(({ nails }) => nails);

describe('stopping', () => {
  it('runs to maxLines while the score is 0.04', () => {
    const { walk } = walkWithScores(() => 0.04);
    expect([walk.sequence.length, walk.stopReason]).toEqual([501, 'maxLines']);
  });

  it('stops after 50 consecutive picks below 0.04', () => {
    const { walk, drawnLineCount } = walkWithScores((lineCount) => (lineCount < 100 ? 1 : 0.039));
    expect([drawnLineCount, walk.stopReason]).toEqual([150, 'noImprovement']);
  });

  it('drops the 50 weak picks', () => {
    expect(walkWithScores((lineCount) => (lineCount < 100 ? 1 : 0.039)).walk.sequence).toHaveLength(101);
  });

  it('keeps 49 weak picks that a strong one follows', () => {
    const { walk } = walkWithScores((lineCount) => (lineCount % 50 === 49 ? 1 : 0));
    expect([walk.sequence.length, walk.stopReason]).toEqual([501, 'maxLines']);
  });

  it('keeps 49 weak picks that reach maxLines', () => {
    const { walk } = walkWithScores((lineCount) => (lineCount < 451 ? 1 : 0));
    expect([walk.sequence.length, walk.stopReason]).toEqual([501, 'maxLines']);
  });

  it('stops with noImprovement at a nail that has no unused line', () => {
    const { walk } = walkWithScores(() => 1, { ...BOARD, nailCount: 60, maxLines: 6000 });
    const linesAtLastNail = getLines(walk.sequence).filter((line) => line.includes(walk.sequence.at(-1)));
    expect([linesAtLastNail.length, walk.stopReason]).toEqual([49, 'noImprovement']);
  });
});

describe('progress', () => {
  it.each([
    ['maxLines', () => 1],
    ['maxLines after weak picks', (lineCount) => (lineCount < 451 ? 1 : 0)],
    ['an early stop', (lineCount) => (lineCount < 100 ? 1 : 0)],
  ])('reports exactly the nails after nail 0 in a walk that ends by %s', (_, getScore) => {
    const { walk, reports } = walkWithScores(getScore);
    expect([0, ...getReportedNails(reports)]).toEqual(walk.sequence);
  });

  it('reports the running line count with each batch', () => {
    const { reports } = walkWithScores((lineCount) => (lineCount < 30 ? 1 : 0));
    expect(reports.map(({ lineCount, nails }) => [lineCount, nails.length])).toEqual([
      [13, 13],
      [26, 13],
      [30, 4],
    ]);
  });

  it('reports 40 times in a full walk of 3000 lines', () => {
    expect(walkWithScores(() => 1, { ...BOARD, nailCount: 200, maxLines: 3000 }).reports).toHaveLength(40);
  });

  it('reports nothing when every pick is weak', () => {
    expect(walkWithScores(() => 0).reports).toEqual([]);
  });
});

it('returns null within 10 lines of a cancellation', () => {
  const isCancelled = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);
  expect(walkWithScores(() => 1, BOARD, isCancelled)).toMatchObject({ walk: null, drawnLineCount: 10 });
});
