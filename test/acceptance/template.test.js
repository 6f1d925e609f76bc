import { createFakeServices } from '../fakes/services';
import { measureBar, readNails } from '../support/assembleTemplate';
import { readPdfs } from '../support/readPdfs';
import { openDesign, pressControl, renderApp } from '../support/renderApp';
import { seedDesign } from '../support/seedDesign';

it('prints an A4 template with a 100 mm calibration bar and the nail numbers 0 to 199', async () => {
  const services = createFakeServices();
  await seedDesign(services, { shape: 'round', boardSizeMm: 400, nailCount: 200 });
  await renderApp(services);
  await openDesign();
  await pressControl('Print template');
  await pressControl('A4', 'radio');
  await pressControl('Print');

  const [uri] = services.printing.printPdf.mock.lastCall;
  const [{ pages }] = readPdfs([services.files.readFile(uri)]);
  for (const page of pages) {
    expect([page.widthMm, page.heightMm]).toEqual([expect.closeTo(210), expect.closeTo(297)]);
    expect(measureBar(page, '100 mm').lengthMm).toBeCloseTo(100);
  }
  const numbers = pages.flatMap(readNails).map(({ number }) => number);
  expect(new Set(numbers)).toEqual(new Set(Array(200).keys()));
});
