/**
 * Returns the SVG path of the brand mark: `lineCount` straight lines from the top edge to the right edge
 * of a `width` × `height` box, whose envelope is a parabola around the top-right corner.
 */
export function getBrandFanPath({ width, height, lineCount }) {
  return Array.from({ length: lineCount }, (_, index) => {
    const fraction = (index + 0.5) / lineCount;
    return `M${width * fraction} 0L${width} ${height * fraction}`;
  }).join('');
}
