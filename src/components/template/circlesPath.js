/** Returns the path data of circles, each `{ centre, radiusMm }`. One Path is much cheaper than a view per circle. */
export function formatCirclesPath(circles) {
  return circles
    .map(({ centre, radiusMm: radius }) => {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${centre.x - radius} ${centre.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}
