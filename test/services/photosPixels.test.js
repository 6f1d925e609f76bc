import sharp from 'sharp';

import { decodePng, getResizeSteps } from '../../src/services/photosPixels';

describe('decodePng', () => {
  const GREY_PIXELS = [0, 0, 0, 255, 90, 90, 90, 255, 200, 200, 200, 255, 255, 255, 255, 255];
  const COLOUR_PIXELS = [255, 0, 0, 255, 0, 200, 0, 128, 10, 20, 30, 1, 255, 255, 255, 255];

  // The platform's encoder chooses the colour type and depth: iOS writes 16 bits for a wide-colour bitmap.
  it.each([
    ['8-bit RGBA', COLOUR_PIXELS, (image) => image],
    ['16-bit RGBA', COLOUR_PIXELS, (image) => image.toColourspace('rgb16')],
    ['8-bit RGB', GREY_PIXELS, (image) => image.removeAlpha()],
    ['8-bit greyscale', GREY_PIXELS, (image) => image.removeAlpha().toColourspace('b-w')],
  ])('decodes %s', async (_, pixels, convertImage) => {
    const image = sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 4 } });
    const png = await convertImage(image).png().toBuffer();
    expect([...decodePng(png.toString('base64'))]).toEqual(pixels);
  });
});

describe('getResizeSteps', () => {
  it.each([
    [100, [500]],
    [1000, [500]],
    [1001, [501, 500]],
    [1773, [887, 500]],
    [2048, [1024, 512, 500]],
  ])('resizes %d px through %j', (sourceSidePx, expectedSteps) => {
    expect(getResizeSteps(sourceSidePx, 500)).toEqual(expectedSteps);
  });
});
