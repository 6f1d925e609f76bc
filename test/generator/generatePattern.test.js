import * as fc from 'fast-check';

import { getNailPositions } from '../../src/board/nailGeometry';
import { generatePattern } from '../../src/generator/generatePattern';
import { BOARD, createLuminance, getLines, PORTRAIT } from './fixtures';

const EMPTY_PATTERN = {
  sequence: [0],
  lineCount: 0,
  stopReason: 'noImprovement',
  threadLengthM: 0,
  estimatedHours: 0,
  generatorVersion: 1,
};

const generate = (luminance, overrides) => generatePattern({ luminance, settings: { ...BOARD, ...overrides } });
/** Deterministic noise from 0 to 12. */
const getNoise = (x, y) => (x * 7919 + y * 104729 + x * y) % 13;

/** Returns how many lines pass within 5 mm of the point (`x`, `y`), in mm, on a 500 mm round board. */
function countLinesNear(sequence, x, y) {
  const nails = getNailPositions({ ...BOARD, boardSizeMm: 500 });
  return getLines(sequence).filter((line) => {
    const [from, to] = line.map((nail) => nails[nail]);
    const crossProduct = (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
    return Math.abs(crossProduct) / Math.hypot(to.x - from.x, to.y - from.y) < 5;
  }).length;
}

describe('a portrait', () => {
  it('fills maxLines and gives its statistics', () => {
    expect(generate(PORTRAIT)).toEqual({
      sequence: expect.any(Array),
      lineCount: 500,
      stopReason: 'maxLines',
      threadLengthM: expect.any(Number),
      estimatedHours: 1,
      generatorVersion: 1,
    });
  });

  it('stops early when there is thread to spare', () => {
    expect(generate(PORTRAIT, { nailCount: 200, maxLines: 6000 }).stopReason).toBe('noImprovement');
  });

  it('takes fewer lines of thicker thread', () => {
    const getLineCount = (threadMm) => generate(PORTRAIT, { threadMm, nailCount: 200, maxLines: 6000 }).lineCount;
    expect(getLineCount(1)).toBeLessThan(0.7 * getLineCount(0.5));
  });

  it('uses every line of a thread too thin to darken the board', () => {
    expect(generate(PORTRAIT, { boardSizeMm: 1200, nailCount: 200, threadMm: 0.1 }).lineCount).toBe(500);
  });

  it('leaves over half of the 1470 lines between 60 nails unused', () => {
    expect(generate(PORTRAIT, { nailCount: 60, maxLines: 3000 }).lineCount).toBeLessThan(735);
  });

  it('gives the same sequence each time', () => {
    expect(generate(PORTRAIT)).toEqual(generate(PORTRAIT));
  });

  it('leaves luminance unchanged', () => {
    const luminance = PORTRAIT.slice();
    generate(luminance);
    expect(Buffer.compare(luminance, PORTRAIT)).toBe(0);
  });

  it('rounds the nail count of a square board to a multiple of 4', () => {
    expect(generate(PORTRAIT, { shape: 'square', nailCount: 102 })).toEqual(
      generate(PORTRAIT, { shape: 'square', nailCount: 104 }),
    );
  });

  it('gives null when cancelled after a progress report', () => {
    const onProgress = jest.fn();
    const isCancelled = () => onProgress.mock.calls.length > 0;
    expect(generatePattern({ luminance: PORTRAIT, settings: BOARD, onProgress, isCancelled })).toBeNull();
  });
});

describe('a blank photo', () => {
  it.each([
    ['white', 'black', () => 255],
    ['black', 'white', () => 0],
    ['noisy white', 'black', (x, y) => 255 - getNoise(x, y)],
    ['noisy black', 'white', getNoise],
    ['white with a speck of dust', 'black', (x, y) => (x >> 2 === 60 && y >> 2 === 60 ? 0 : 255)],
    ['white with black outside the round board', 'black', (x, y) => (x + y < 120 ? 0 : 255)],
  ])('gives no lines for %s with %s thread', (_, threadColour, getValue) => {
    expect(generate(createLuminance(getValue), { threadColour })).toEqual(EMPTY_PATTERN);
  });

  it('gives null when already cancelled', () => {
    expect(
      generatePattern({ luminance: createLuminance(() => 255), settings: BOARD, isCancelled: () => true }),
    ).toBeNull();
  });
});

describe('where thread goes', () => {
  it.each([
    ['black', 0, 255],
    ['white', 255, 0],
  ])('gathers %s thread on a subject that covers under 1%% of the board', (threadColour, subject, background) => {
    const luminance = createLuminance((x, y) => (Math.hypot(x - 310, y - 200) < 20 ? subject : background));
    const { sequence } = generate(luminance, { threadColour, boardSizeMm: 500 });
    expect(countLinesNear(sequence, 310, 200)).toBeGreaterThan(2 * countLinesNear(sequence, 200, 310));
  });

  it('uses more thread for a darker flat photo', () => {
    const getLineCount = (value) =>
      generate(
        createLuminance(() => value),
        { maxLines: 3000 },
      ).lineCount;
    expect(getLineCount(100)).toBeGreaterThan(1.5 * getLineCount(220));
  });
});

describe('on any board', () => {
  const settingsArbitrary = fc.record({
    shape: fc.constantFrom('round', 'square'),
    boardSizeMm: fc.integer({ min: 150, max: 1200 }),
    nailCount: fc.integer({ min: 60, max: 400 }),
    threadMm: fc.integer({ min: 10, max: 200 }).map((hundredths) => hundredths / 100),
    threadColour: fc.constantFrom('black', 'white'),
    maxLines: fc.integer({ min: 500, max: 1500 }),
  });
  const runs = fc.sample(settingsArbitrary, { seed: 7, numRuns: 24 }).map((settings) => {
    const pattern = generate(PORTRAIT, settings);
    return { settings, pattern, lines: getLines(pattern.sequence), nails: getNailPositions(settings) };
  });
  const findOffendingSettings = (isOffending) => runs.filter(isOffending).map(({ settings }) => settings);

  it.each([
    ['starts at nail 0', ({ pattern }) => pattern.sequence[0] !== 0],
    ['draws from 1 to maxLines lines', ({ lines, settings }) => lines.length < 1 || lines.length > settings.maxLines],
    ['counts its lines', ({ pattern, lines }) => pattern.lineCount !== lines.length],
    ['uses only nails of the board', ({ pattern, nails }) => pattern.sequence.some((nail) => !nails[nail])],
    ['uses no nail pair twice', ({ lines }) => new Set(lines.map(String)).size !== lines.length],
    [
      'skips the 10 nearest nails',
      ({ lines, nails }) => lines.some(([low, high]) => high - low <= 5 || nails.length - (high - low) <= 5),
    ],
    [
      'draws no line along a side of the board',
      ({ lines, nails, settings }) =>
        lines.some(([low, high]) =>
          ['x', 'y'].some((axis) =>
            [5, settings.boardSizeMm - 5].some((side) => nails[low][axis] === side && nails[high][axis] === side),
          ),
        ),
    ],
  ])('%s', (_, isOffending) => {
    expect(findOffendingSettings(isOffending)).toEqual([]);
  });
});

describe('invalid arguments', () => {
  it.each([
    [{ shape: 'oval' }, RangeError, 'shape must be round or square, received oval'],
    [{ threadColour: 'red' }, RangeError, 'threadColour must be black or white, received red'],
    [{ nailCount: 59 }, RangeError, 'nailCount must be an integer from 60 to 400, received 59'],
    [{ nailCount: 200.5 }, RangeError, 'nailCount must be an integer from 60 to 400, received 200.5'],
    [{ maxLines: 6001 }, RangeError, 'maxLines must be an integer from 500 to 6000, received 6001'],
    [{ boardSizeMm: NaN }, RangeError, 'boardSizeMm must be a number from 150 to 1200, received NaN'],
    [{ threadMm: 0 }, RangeError, 'threadMm must be a number from 0.1 to 2, received 0'],
    [{ threadMm: '0.5' }, TypeError, 'threadMm must be a number, received string 0.5'],
  ])('rejects %j', (overrides, errorType, message) => {
    expect(() => generate(PORTRAIT, overrides)).toThrow(expect.objectContaining({ name: errorType.name, message }));
  });

  it.each([
    [new Uint8Array(4), 'luminance must hold 250000 bytes, received length 4'],
    [new Float32Array(1), 'luminance must be a Uint8Array, received [object Float32Array]'],
    [undefined, 'luminance must be a Uint8Array, received [object Undefined]'],
  ])('rejects the luminance %p', (luminance, message) => {
    expect(() => generate(luminance)).toThrow(message);
  });

  it('rejects missing settings', () => {
    expect(() => generatePattern({ luminance: PORTRAIT })).toThrow('settings must be an object, received undefined');
  });
});
