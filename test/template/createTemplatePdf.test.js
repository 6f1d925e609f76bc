import { createTemplatePdf } from '../../src/template/createTemplatePdf';
import { assembleSheets, getSheetLabel, readNails } from '../support/assembleTemplate';
import { addPoints, measureDistance, subtractPoints } from '../support/planeGeometry';
import { getPageText, readPdfs } from '../support/readPdfs';
import { DESIGN } from './templateCases';

async function readTemplates(overridesList) {
  const pdfs = overridesList.map((overrides) =>
    createTemplatePdf({ design: { ...DESIGN, ...overrides }, paper: 'A4' }),
  );
  return readPdfs(await Promise.all(pdfs));
}

describe('a round 500 mm board with 200 nails on A4', () => {
  let template, templateWithExtras, sheets, joins;

  beforeAll(async () => {
    [template, templateWithExtras] = await readTemplates([{}, { threadLengthM: 812.4, units: 'cm' }]);
    ({ sheets, joins } = assembleSheets(template.pages.slice(1)));
  });

  it('has six sheets in reading order after the overview', () => {
    expect(template.pages.slice(1).map(getSheetLabel)).toEqual(['A1', 'A2', 'A3', 'B1', 'B2', 'B3']);
  });

  it('asks the viewer for no scaling and single-sided printing', () => {
    expect(template.viewerPreferences).toMatchObject({ PrintScaling: 'None', Duplex: 'Simplex' });
  });

  it('overlaps the 190 × 277 mm tiles by 10 mm', () => {
    expect(sheets[4].offset).toEqual({ x: expect.closeTo(180), y: expect.closeTo(267) });
  });

  it('runs each trim line through the crosses of its join', () => {
    expect(joins).toHaveLength(7);
    for (const { upper, upperEdge, upperCrosses } of joins) {
      const axis = upperEdge === 'left' ? 'x' : 'y';
      const expected = expect.closeTo(upper.paper[upperEdge]);
      expect(upperCrosses.map((cross) => cross[axis])).toEqual([expected, expected]);
    }
  });

  it('names the neighbours of a sheet', () => {
    expect(getPageText(sheets[1].page).split('\n')).toEqual(
      expect.arrayContaining(['Cut here, lay on A1', 'A3 joins here', 'B2 joins here']),
    );
  });

  it('draws the outline 250 mm from the centre of the nails', () => {
    const { page, offset } = sheets[1];
    const firstNail = addPoints(readNails(page).find(({ number }) => number === 0).position, offset);
    const centre = addPoints(firstNail, { x: 0, y: 245 });
    const outlineLengthMm = sheets
      .flatMap((sheet) => sheet.page.lines.map((line) => ({ ...line, centre: subtractPoints(centre, sheet.offset) })))
      .filter((line) => [line.from, line.to].every((end) => Math.abs(measureDistance(end, line.centre) - 250) < 0.2))
      .reduce((sum, { from, to }) => sum + measureDistance(from, to), 0);
    expect(outlineLengthMm).toBeGreaterThan(Math.PI * 500);
  });

  it('uses only black and a dark grey', () => {
    const colours = new Set(template.pages.flatMap((page) => page.lines.map(({ rgb }) => rgb.join())));
    expect([...colours].sort()).toEqual(['0,0,0', '102,102,102']);
  });

  it.each([
    'The General',
    'Threadlight template: this overview and 6 sheets of A4 paper',
    'Round, 500 mm across',
    '200, 7.7 mm apart',
    '0.5 mm black',
    'Nail 0 to nail 100: 490 mm ± 2 mm',
    'Nail 50 to nail 150: 490 mm ± 2 mm',
    'A1',
    'B3',
  ])('has "%s" on the overview', (text) => {
    expect(getPageText(template.pages[0]).split('\n')).toContain(text);
  });

  it.each(['0.5 mm black, at least 813 m', 'Round, 50 cm across', 'Nail 0 to nail 100: 49 cm ± 0.2 cm'])(
    'has "%s" on the overview when given threadLengthM and units',
    (text) => {
      expect(getPageText(templateWithExtras.pages[0]).split('\n')).toContain(text);
    },
  );
});

describe('design names', () => {
  const DRAWABLE_NAMES = ['Zoë’s café – 5 €', ') Tj ET (\\ /Type <</A>> %%EOF', '../a/b\\c'];
  const UNDRAWABLE_NAMES = ['Бабушка', '祖母の肖像', 'جدتي', 'Anna ❤️', 'Łódź', 'a\u0000b', '\ud83d', '   '];
  const LONG_NAMES = ['W'.repeat(60), '@'.repeat(60), 'Ø'.repeat(60), 'b'.repeat(60)];
  const NAMES = [...DRAWABLE_NAMES, ...UNDRAWABLE_NAMES, ...LONG_NAMES, 'Zoe\u0308\nand\tme'];
  let templates;
  const getTemplate = (name) => templates[NAMES.indexOf(name)];

  beforeAll(async () => {
    templates = await readTemplates(NAMES.map((name) => ({ name, boardSizeMm: 150, nailCount: 60 })));
  });

  it.each(DRAWABLE_NAMES)('draws %j unchanged on every page', (name) => {
    expect(getTemplate(name).pages.map((page) => getPageText(page).split('\n').includes(name))).toEqual([true, true]);
  });

  it.each(UNDRAWABLE_NAMES)('leaves %j off the pages', (name) => {
    const [overview, sheet] = getTemplate(name).pages;
    expect(overview.texts[0].text).toBe('Nail template');
    expect(getPageText(sheet)).toContain('A1\nSheet 1 of 1');
  });

  it('keeps a name that the font cannot draw as the document title', () => {
    expect(getTemplate('Бабушка').title).toBe('Бабушка');
  });

  it('composes accents and puts the name on one line', () => {
    expect(getTemplate('Zoe\u0308\nand\tme').pages[0].texts[0].text).toBe('Zoë and me');
  });

  function findNameText(name, pageIndex) {
    return getTemplate(name).pages[pageIndex].texts.find(({ text }) => text.startsWith(name.slice(0, 5)));
  }

  it.each(LONG_NAMES)('fits all of %s within the overview', (name) => {
    const { text, corners } = findNameText(name, 0);
    expect(text).toBe(name);
    expect(corners[1].x).toBeLessThanOrEqual(195);
  });

  it.each(LONG_NAMES)("shortens %s to a sheet's panel", (name) => {
    const { text, corners } = findNameText(name, 1);
    expect(text).toMatch(/…$/);
    expect(corners[1].x - corners[0].x).toBeLessThanOrEqual(90);
  });
});

it('returns the same bytes for the same input', async () => {
  const first = await createTemplatePdf({ design: DESIGN, paper: 'Letter' });
  const second = await createTemplatePdf({ design: DESIGN, paper: 'Letter' });
  expect(Buffer.compare(first, second)).toBe(0);
});

it('rejects an unknown paper', async () => {
  await expect(createTemplatePdf({ design: DESIGN, paper: 'A3' })).rejects.toThrow(
    "paper must be 'A4' or 'Letter', received A3",
  );
});
