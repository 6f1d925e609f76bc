import * as fc from 'fast-check';

import {
  getCropFromTransform,
  getCropRectangle,
  getDefaultCrop,
  getImageLayout,
  getMaxZoom,
  getTransformFromCrop,
  isLowDetailCrop,
  isSameCrop,
  moveCrop,
  zoomCrop,
} from '../../src/board/crop';

const LANDSCAPE = { width: 2000, height: 1000 };
const CENTRED_CROP = { x: 0.25, y: 0, w: 0.5, h: 1 };
const TOP_LEFT_CROP = { x: 0, y: 0, w: 0.25, h: 0.5 };
const FRAME_SIZE = 300;

describe('getDefaultCrop', () => {
  it.each([
    ['landscape', LANDSCAPE, CENTRED_CROP],
    ['portrait', { width: 1000, height: 4000 }, { x: 0, y: 0.375, w: 1, h: 0.25 }],
    ['square', { width: 740, height: 740 }, { x: 0, y: 0, w: 1, h: 1 }],
  ])('is the largest centred square of a %s image', (_, imageSize, expectedCrop) => {
    expect(getDefaultCrop(imageSize)).toEqual(expectedCrop);
  });
});

describe('getMaxZoom', () => {
  it.each([
    [LANDSCAPE, 10],
    [{ width: 60, height: 80 }, 1],
  ])('for %j is %d', (imageSize, expectedZoom) => {
    expect(getMaxZoom(imageSize)).toBe(expectedZoom);
  });
});

describe('getCropRectangle', () => {
  it('converts fractions to pixels', () => {
    expect(getCropRectangle(CENTRED_CROP, LANDSCAPE)).toEqual({ originX: 500, originY: 0, width: 1000, height: 1000 });
  });

  it('stays inside the image when the origin and the side both round up', () => {
    const crop = { x: 0.5, y: 0.5, w: 0.5, h: 0.5 };
    expect(getCropRectangle(crop, { width: 5, height: 5 })).toEqual({ originX: 2, originY: 2, width: 3, height: 3 });
  });
});

describe('isLowDetailCrop', () => {
  it.each([
    [249, true],
    [250, false],
  ])('for a side of %d px is %s', (sidePx, expected) => {
    expect(isLowDetailCrop({ x: 0, y: 0, w: sidePx / 2000, h: sidePx / 1000 }, LANDSCAPE)).toBe(expected);
  });
});

describe('getImageLayout', () => {
  it('offsets and scales the image so that the crop fills the frame', () => {
    const crop = { x: 0.5, y: 0.25, w: 0.25, h: 0.5 };
    expect(getImageLayout(crop, 100)).toEqual({ left: -200, top: -50, width: 400, height: 200 });
  });
});

describe('zoomCrop', () => {
  it('keeps the centre', () => {
    expect(zoomCrop(CENTRED_CROP, 2, LANDSCAPE)).toEqual({ x: 0.375, y: 0.25, w: 0.25, h: 0.5 });
  });

  it('stays inside the image when it zooms out in a corner', () => {
    expect(zoomCrop(TOP_LEFT_CROP, 0.1, LANDSCAPE)).toEqual({ x: 0, y: 0, w: 0.5, h: 1 });
  });

  it('stops at a side of 100 px', () => {
    expect(zoomCrop(CENTRED_CROP, 99, LANDSCAPE)).toMatchObject({ w: 0.05, h: 0.1 });
  });
});

describe('moveCrop', () => {
  it('moves by a fraction of the side', () => {
    expect(moveCrop(TOP_LEFT_CROP, 0.5, 0.25)).toEqual({ x: 0.125, y: 0.125, w: 0.25, h: 0.5 });
  });

  it('stops at the edges', () => {
    expect(moveCrop(TOP_LEFT_CROP, 9, -9)).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
  });
});

describe('transforms', () => {
  it('shows the top-left corner by moving the image right and down', () => {
    expect(getTransformFromCrop(TOP_LEFT_CROP, FRAME_SIZE, LANDSCAPE)).toEqual({
      scale: 2,
      translateX: 450,
      translateY: 150,
    });
  });

  it('gives the crop at the edge for a drag that overshoots it', () => {
    const transform = { scale: 2, translateX: 900, translateY: 900 };
    expect(getCropFromTransform(transform, FRAME_SIZE, LANDSCAPE)).toEqual(TOP_LEFT_CROP);
  });
});

describe('isSameCrop', () => {
  it.each([
    [0.4, true],
    [0.6, false],
  ])('for an offset of %d px is %s', (offsetPx, expected) => {
    expect(isSameCrop(CENTRED_CROP, { ...CENTRED_CROP, x: 0.25 + offsetPx / 2000 }, LANDSCAPE)).toBe(expected);
  });
});

describe('for any image size and transform', () => {
  const sideArbitrary = fc.integer({ min: 1, max: 4096 });
  const offsetArbitrary = fc.double({ min: -20000, max: 20000, noNaN: true });
  const imageSizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
  const transformArbitrary = fc.record({
    scale: fc.double({ min: 0.5, max: 50, noNaN: true }),
    translateX: offsetArbitrary,
    translateY: offsetArbitrary,
  });

  function assertForAnyCrop(assertCrop) {
    const property = fc.property(imageSizeArbitrary, transformArbitrary, (imageSize, transform) => {
      assertCrop(getCropFromTransform(transform, FRAME_SIZE, imageSize), imageSize);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  }

  it('the crop is square in pixels', () => {
    assertForAnyCrop((crop, { width, height }) => expect(crop.w * width).toBeCloseTo(crop.h * height, 6));
  });

  it('every field of the crop is from 0 to 1', () => {
    assertForAnyCrop((crop) => expect(Object.values(crop).filter((value) => !(value >= 0 && value <= 1))).toEqual([]));
  });

  it('the pixel rectangle is inside the image', () => {
    assertForAnyCrop((crop, imageSize) => {
      const { originX, originY, width, height } = getCropRectangle(crop, imageSize);
      const margins = [originX, originY, imageSize.width - originX - width, imageSize.height - originY - height];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    });
  });

  it('the crop survives conversion to a transform and back', () => {
    assertForAnyCrop((crop, imageSize) => {
      const transform = getTransformFromCrop(crop, FRAME_SIZE, imageSize);
      expect(isSameCrop(getCropFromTransform(transform, FRAME_SIZE, imageSize), crop, imageSize)).toBe(true);
    });
  });
});
