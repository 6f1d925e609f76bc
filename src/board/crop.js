// A crop is { x, y, w, h } as fractions of the image's width and height. It is square in pixels and spans the board.

/** Zooming stops here, unless the whole image is smaller. */
const MIN_CROP_SIDE_PX = 100;

/** Half the generator's input size. Below it the pattern shows the blur of the enlarged pixels. */
const LOW_DETAIL_SIDE_PX = 250;

function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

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
