// A box is `{ left, top, right, bottom }` and a point is `{ x, y }`, in mm with y pointing down.

export function createBox(left, top, width, height) {
  return { left, top, right: left + width, bottom: top + height };
}

export function createCentredBox({ x, y }, width, height) {
  return createBox(x - width / 2, y - height / 2, width, height);
}

export function getBoxCentre(box) {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function getBoxSize(box) {
  return { width: box.right - box.left, height: box.bottom - box.top };
}

/** Returns `box` as the value of an SVG `viewBox`. */
export function formatViewBox(box) {
  const { width, height } = getBoxSize(box);
  return `${box.left} ${box.top} ${width} ${height}`;
}

/** Returns `box` with every edge moved outwards by `distance`, or inwards if it is negative. */
export function expandBox({ left, top, right, bottom }, distance) {
  return { left: left - distance, top: top - distance, right: right + distance, bottom: bottom + distance };
}

/** Returns the smallest box that contains all `boxes`. */
export function mergeBoxes(boxes) {
  return boxes.reduce((merged, box) => ({
    left: Math.min(merged.left, box.left),
    top: Math.min(merged.top, box.top),
    right: Math.max(merged.right, box.right),
    bottom: Math.max(merged.bottom, box.bottom),
  }));
}

export function getClosedCorners({ left, top, right, bottom }) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: top },
  ];
}

/** Returns the `scale` and the size at which `box` fits in `availableSize`. */
export function fitBox(box, availableSize) {
  const { width, height } = getBoxSize(box);
  const scale = Math.min(availableSize.width / width, availableSize.height / height);
  return { scale, width: width * scale, height: height * scale };
}

export function containsBox(outer, inner) {
  return (
    inner.left >= outer.left && inner.right <= outer.right && inner.top >= outer.top && inner.bottom <= outer.bottom
  );
}

export function intersectsBox(first, second) {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Returns the point at `distance` from `point` along the unit vector `direction`. */
export function movePoint(point, direction, distance) {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Returns the range of t for which `start + t * delta` is from `min` to `max`. It is empty if first > last. */
function getClipRange(start, delta, min, max) {
  if (delta === 0) return start >= min && start <= max ? { first: 0, last: 1 } : { first: 1, last: 0 };
  const atMin = (min - start) / delta;
  const atMax = (max - start) / delta;
  return { first: Math.min(atMin, atMax), last: Math.max(atMin, atMax) };
}

/** Returns `line` with its `from` and `to` cut back to `box`, or null if it is outside. */
export function clipLine(line, box) {
  const { from, to } = line;
  const delta = { x: to.x - from.x, y: to.y - from.y };
  const xRange = getClipRange(from.x, delta.x, box.left, box.right);
  const yRange = getClipRange(from.y, delta.y, box.top, box.bottom);
  const first = Math.max(0, xRange.first, yRange.first);
  const last = Math.min(1, xRange.last, yRange.last);
  return first < last ? { ...line, from: movePoint(from, delta, first), to: movePoint(from, delta, last) } : null;
}
