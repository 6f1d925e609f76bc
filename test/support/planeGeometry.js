// Geometry for checking the template, kept apart from src/ so that the two cannot share a mistake.

export function measureDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function addPoints(first, second) {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first, second) {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function findNearest(items, measure) {
  return items.reduce((nearest, item) => (measure(item) < measure(nearest) ? item : nearest));
}

function measureToSegment(point, from, to) {
  const delta = subtractPoints(to, from);
  const offset = subtractPoints(point, from);
  const projection = (offset.x * delta.x + offset.y * delta.y) / (delta.x ** 2 + delta.y ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(offset.x - fraction * delta.x, offset.y - fraction * delta.y);
}

function getEdges(polygon) {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

/** Returns whether an edge of `polygon` has all of `other` on its outer side. */
function hasSeparatingEdge(polygon, other) {
  return getEdges(polygon).some(([from, to]) => {
    const project = ({ x, y }) => (to.x - from.x) * y - (to.y - from.y) * x;
    const [own, others] = [polygon.map(project), other.map(project)];
    return Math.max(...own) < Math.min(...others) || Math.max(...others) < Math.min(...own);
  });
}

/** Returns the gap between two convex polygons, or 0 if they overlap. `second` may be a segment or a point. */
export function measureGap(first, second) {
  if (!hasSeparatingEdge(first, second) && !hasSeparatingEdge(second, first)) return 0;
  const measureOneWay = (points, polygon) =>
    points.flatMap((point) => getEdges(polygon).map(([from, to]) => measureToSegment(point, from, to)));
  return Math.min(...measureOneWay(first, second), ...measureOneWay(second, first));
}

/** Returns whether the bounding boxes of two polygons are less than `distance` apart. */
export function areNear(first, second, distance) {
  return ['x', 'y'].every(
    (axis) =>
      first.some((point) => second.some((other) => point[axis] - other[axis] < distance)) &&
      first.some((point) => second.some((other) => other[axis] - point[axis] < distance)),
  );
}
