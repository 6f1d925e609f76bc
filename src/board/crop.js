// A crop is { x, y, w, h } as fractions of the image's width and height. It is square in pixels and spans the board.

import { clamp } from './clamp';

/** Zooming stops here, unless the whole image is smaller. */
const MIN_CROP_SIDE_PX = 100;

/** Half the generator's input size. Below it the pattern shows the blur of the enlarged pixels. */
const LOW_DETAIL_SIDE_PX = 250;

function getShortSide(imageSize) {
  return Math.min(imageSize.width, imageSize.height);
}

/** Returns the crop with side `sidePx` that is nearest to the given centre and lies inside the image. */
function createCrop(centreXPx, centreYPx, sidePx, { width, height }) {
  const w = sidePx / width;
  const h = sidePx / height;
  return { x: clamp(centreXPx / width - w / 2, 0, 1 - w), y: clamp(centreYPx / height - h / 2, 0, 1 - h), w, h };
}

/** Returns the largest centred crop. */
export function getDefaultCrop(imageSize) {
  return createCrop(imageSize.width / 2, imageSize.height / 2, getShortSide(imageSize), imageSize);
}

/** Returns the upper zoom limit. At zoom 1 the image's short side spans the board. */
export function getMaxZoom(imageSize) {
  return Math.max(1, getShortSide(imageSize) / MIN_CROP_SIDE_PX);
}

/** Returns `crop` as a square of whole pixels inside the image, in expo-image-manipulator's terms. */
export function getCropRectangle(crop, imageSize) {
  const sidePx = clamp(Math.round(crop.w * imageSize.width), 1, getShortSide(imageSize));
  return {
    originX: clamp(Math.round(crop.x * imageSize.width), 0, imageSize.width - sidePx),
    originY: clamp(Math.round(crop.y * imageSize.height), 0, imageSize.height - sidePx),
    width: sidePx,
    height: sidePx,
  };
}

export function isLowDetailCrop(crop, imageSize) {
  return getCropRectangle(crop, imageSize).width < LOW_DETAIL_SIDE_PX;
}

/** Returns the position and size of the whole image, in points, when `crop` fills a square of side `frameSize`. */
export function getImageLayout(crop, frameSize) {
  const width = frameSize / crop.w;
  const height = frameSize / crop.h;
  return { left: -crop.x * width, top: -crop.y * height, width, height };
}

/** Returns 1 for the largest crop, and more for a smaller one. */
export function getZoom(crop, imageSize) {
  return getShortSide(imageSize) / (crop.w * imageSize.width);
}

/** Returns `crop` zoomed about its centre by `factor`, within the zoom limits and the image. */
export function zoomCrop(crop, factor, imageSize) {
  const zoom = clamp(getZoom(crop, imageSize) * factor, 1, getMaxZoom(imageSize));
  const centreXPx = (crop.x + crop.w / 2) * imageSize.width;
  const centreYPx = (crop.y + crop.h / 2) * imageSize.height;
  return createCrop(centreXPx, centreYPx, getShortSide(imageSize) / zoom, imageSize);
}

/** Returns `crop` moved by `offsetX` and `offsetY`, which are fractions of its side, within the image. */
export function moveCrop(crop, offsetX, offsetY) {
  return {
    ...crop,
    x: clamp(crop.x + offsetX * crop.w, 0, 1 - crop.w),
    y: clamp(crop.y + offsetY * crop.h, 0, 1 - crop.h),
  };
}

/** Returns the scale, and the offset of the image's centre in points, that show `crop` in a frame of `frameSize`. */
export function getTransformFromCrop(crop, frameSize, imageSize) {
  const { left, top, width, height } = getImageLayout(crop, frameSize);
  return {
    scale: getZoom(crop, imageSize),
    translateX: left + (width - frameSize) / 2,
    translateY: top + (height - frameSize) / 2,
  };
}

/** The inverse of `getTransformFromCrop`. A transform that overshoots an edge gives the crop it springs back to. */
export function getCropFromTransform({ scale, translateX, translateY }, frameSize, imageSize) {
  const sidePx = getShortSide(imageSize) / clamp(scale, 1, getMaxZoom(imageSize));
  const pixelsPerPoint = sidePx / frameSize;
  const centreXPx = imageSize.width / 2 - translateX * pixelsPerPoint;
  const centreYPx = imageSize.height / 2 - translateY * pixelsPerPoint;
  return createCrop(centreXPx, centreYPx, sidePx, imageSize);
}

/** Returns whether two crops differ by less than half a pixel, as after a drag against the image's edge. */
export function isSameCrop(firstCrop, secondCrop, { width, height }) {
  const differencesPx = [
    (firstCrop.x - secondCrop.x) * width,
    (firstCrop.y - secondCrop.y) * height,
    (firstCrop.w - secondCrop.w) * width,
  ];
  return differencesPx.every((differencePx) => Math.abs(differencePx) < 0.5);
}
