// Reads a JSON array of base64 PDFs from stdin with pdf.js and writes what each page draws to stdout.
// Lengths are in mm from the page's top-left corner, with y pointing down.

import { json } from 'node:stream/consumers';

import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MM_PER_POINT = 25.4 / 72;
const CAPITAL_HEIGHT_EM = 0.72;
const OPERATOR_NAMES = Object.fromEntries(Object.entries(OPS).map(([name, code]) => [code, name]));

function createPageReader(page) {
  const [, , widthPoints, heightPoints] = page.view;
  const result = {
    widthMm: widthPoints * MM_PER_POINT,
    heightMm: heightPoints * MM_PER_POINT,
    lines: [],
    dots: [],
    circles: [],
    texts: [],
  };
  const state = { coordinates: [], isCurve: false };
  const convertToPoint = (x, y) => ({ x: x * MM_PER_POINT, y: (heightPoints - y) * MM_PER_POINT });

  function clearPath() {
    Object.assign(state, { coordinates: [], isCurve: false });
  }

  function readLine() {
    const [x1, y1, x2, y2] = state.coordinates;
    const { widthMm, isDashed, rgb } = state;
    return { from: convertToPoint(x1, y1), to: convertToPoint(x2, y2), widthMm, isDashed, rgb };
  }

  function readCircle() {
    const xs = state.coordinates.filter((_, index) => index % 2 === 0);
    const ys = state.coordinates.filter((_, index) => index % 2 === 1);
    const centre = convertToPoint((Math.min(...xs) + Math.max(...xs)) / 2, (Math.min(...ys) + Math.max(...ys)) / 2);
    return { centre, radiusMm: ((Math.max(...xs) - Math.min(...xs)) / 2) * MM_PER_POINT };
  }

  function readText(glyphs) {
    const [a, b, c, d, x, y] = state.textMatrix;
    const width = (glyphs.reduce((sum, glyph) => sum + glyph.width, 0) / 1000) * state.fontSize;
    const height = CAPITAL_HEIGHT_EM * state.fontSize;
    const transformTextPoint = (u, v) => convertToPoint(x + a * u + c * v, y + b * u + d * v);
    return {
      text: glyphs.map((glyph) => glyph.unicode).join(''),
      fontName: page.commonObjs.get(state.fontId).name,
      sizePoints: state.fontSize,
      isMirrored: a * d - b * c < 0,
      corners: [
        transformTextPoint(0, 0),
        transformTextPoint(width, 0),
        transformTextPoint(width, height),
        transformTextPoint(0, height),
      ],
      centre: transformTextPoint(width / 2, height / 2),
    };
  }

  const handlers = {
    dependency() {},
    beginText() {},
    endText() {},
    setLineWidth: (width) => (state.widthMm = width * MM_PER_POINT),
    setDash: (pattern) => (state.isDashed = pattern.length > 0),
    setStrokeRGBColor: (...rgb) => (state.rgb = rgb),
    setFont: (fontId, fontSize) => Object.assign(state, { fontId, fontSize }),
    setTextMatrix: (...matrix) => (state.textMatrix = matrix),
    showText: (glyphs) => result.texts.push(readText(glyphs)),
    // pdf.js can deliver one path in several parts.
    constructPath(operators, coordinates) {
      state.coordinates.push(...coordinates);
      state.isCurve ||= operators.includes(OPS.curveTo);
    },
    fill() {
      result.dots.push(readCircle());
      clearPath();
    },
    stroke() {
      if (state.isCurve) result.circles.push(readCircle());
      else result.lines.push(readLine());
      clearPath();
    },
  };
  return { result, handlers };
}

async function readPage(page) {
  if (page.rotate !== 0 || page.userUnit !== 1) throw new Error('Expected a page with Rotate 0 and UserUnit 1');
  const { fnArray, argsArray } = await page.getOperatorList();
  const { result, handlers } = createPageReader(page);
  fnArray.forEach((code, index) => {
    // An ignored transform or clip would make every measurement wrong, so an unknown operator is an error.
    const handler = handlers[OPERATOR_NAMES[code]];
    if (!handler) throw new Error(`Unsupported operator ${OPERATOR_NAMES[code]}`);
    handler(...(argsArray[index] ?? []));
  });
  return result;
}

async function readPdf(base64) {
  const data = new Uint8Array(Buffer.from(base64, 'base64'));
  const document = await getDocument({ data, verbosity: 0, stopAtErrors: true, useSystemFonts: true }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  const { info } = await document.getMetadata();
  return { title: info.Title, viewerPreferences: await document.getViewerPreferences(), pages };
}

const results = [];
for (const base64 of await json(process.stdin)) results.push(await readPdf(base64));
process.stdout.write(JSON.stringify(results));
