// Draws the app icon, the adaptive icon's foreground and the splash image. Run: node scripts/drawIcons.mjs
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const IMAGE_SIDE_PX = 1024;
const BACKGROUND_COLOUR = '#D4145A';
const THREAD_COLOUR = '#9BF1E0';
const NAIL_COLOUR = '#FFFFFF';

// The mark is drawn on a square of side 1. More or thinner lines merge at 29 px, the smallest icon size.
const LINES_PER_FAN = 7;
const THREAD_WIDTH = 0.028;
const NAIL_RADIUS = 0.036;

/** `markScale` is the mark's side as a fraction of the image's side. */
const IMAGES = [
  { fileName: 'icon.png', markScale: 0.62, isOpaque: true },
  // Android's launchers show only the central circle of 66/108 of the side, and the mark's diagonal must fit in it.
  { fileName: 'adaptive-icon.png', markScale: 0.39, isOpaque: false },
  // Android 12 and later mask the splash image to a circle.
  { fileName: 'splash-icon.png', markScale: 0.64, isOpaque: false },
];

/** Returns two curve-stitched fans in opposite corners. The first is the fan of the home header. */
function drawMark() {
  const fanLines = Array.from({ length: LINES_PER_FAN }, (_, index) => [
    { x: index / LINES_PER_FAN, y: 0 },
    { x: 1, y: (index + 1) / LINES_PER_FAN },
  ]);
  const lines = [...fanLines, ...fanLines.map((line) => line.map(({ x, y }) => ({ x: y, y: x })))];
  const path = lines.map(([start, end]) => `M${start.x} ${start.y}L${end.x} ${end.y}`).join('');
  const nails = lines.flat().map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${NAIL_RADIUS}"/>`);
  return `<path d="${path}" stroke="${THREAD_COLOUR}" stroke-width="${THREAD_WIDTH}"/>
    <g fill="${NAIL_COLOUR}">${nails.join('')}</g>`;
}

for (const { fileName, markScale, isOpaque } of IMAGES) {
  const markSidePx = IMAGE_SIDE_PX * markScale;
  const marginPx = (IMAGE_SIDE_PX - markSidePx) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIDE_PX}" height="${IMAGE_SIDE_PX}">
    <g transform="translate(${marginPx} ${marginPx}) scale(${markSidePx})">${drawMark()}</g>
  </svg>`;
  // The App Store rejects an icon that has an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: BACKGROUND_COLOUR })
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)));
}
