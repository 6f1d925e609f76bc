import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { createFakeServices } from '../fakes/services';
import { getPageText, readPdfs } from '../support/readPdfs';
import { chooseMenuItem, openDesign, pressControl, renderApp } from '../support/renderApp';
import { createTestPattern, readStoredRecord, seedDesign, seedSettings } from '../support/seedDesign';

async function openDetail({ settings, ...design } = {}) {
  const services = createFakeServices();
  const pattern = createTestPattern({ lineCount: 12 });
  await seedDesign(services, { id: 'design-1', boardSizeMm: 500, pattern, ...design });
  if (settings) await seedSettings(services, settings);
  await renderApp(services);
  await openDesign(design.name);
  return services;
}

async function openTemplate(options) {
  const services = await openDetail(options);
  await pressControl('Print template');
  return services;
}

/** Makes the next file write wait, and returns the function that lets it finish. */
function deferFileWrite(files) {
  let resolveWrite;
  jest.spyOn(files, 'writeFile').mockReturnValueOnce(new Promise((resolve) => (resolveWrite = resolve)));
  return () => act(async () => resolveWrite());
}

function readLastPdf({ files }, method) {
  return readPdfs([files.readFile(method.mock.lastCall[0])])[0];
}

function getSheetTexts(sheetName) {
  return within(screen.getByRole('img', { name: sheetName }))
    .UNSAFE_getAllByType(SvgText)
    .map((text) => text.props.children);
}

describe('the tile map', () => {
  it('shows a button for each sheet, and their count', async () => {
    await openTemplate();
    expect(screen.getAllByRole('button', { name: /^Sheet [AB][123]\. Nails/ })).toHaveLength(6);
    expect(screen.getByText('6 sheets and an overview page')).toBeOnTheScreen();
  });

  it('shows the calibration note', async () => {
    await openTemplate();
    expect(screen.getByText('Print at 100%, single-sided')).toBeOnTheScreen();
  });

  it('starts with the paper from Settings', async () => {
    await openTemplate({ settings: { paper: 'Letter' } });
    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('lays the sheets out again when the paper changes', async () => {
    await openTemplate({ boardSizeMm: 195 });
    expect(screen.getByText('2 sheets and an overview page')).toBeOnTheScreen();
    await pressControl('Letter', 'radio');
    expect(screen.getByText('1 sheet and an overview page')).toBeOnTheScreen();
  });

  it('leaves the default paper in Settings unchanged', async () => {
    const services = await openTemplate({ settings: { paper: 'A4' } });
    await pressControl('Letter', 'radio');
    expect(readStoredRecord(services, 'settings').paper).toBe('A4');
  });
});

describe('the close-up', () => {
  it('shows the same text as the sheet in the PDF', async () => {
    const services = await openTemplate();
    await pressControl('Print');
    await pressControl(/^Sheet A2\./);
    expect(screen.getByText('Sheet A2 · 2 of 6')).toBeOnTheScreen();
    expect(getSheetTexts('Sheet A2').join('\n')).toBe(
      getPageText(readLastPdf(services, services.printing.printPdf).pages[2]),
    );
  });

  it.each([
    ['Next sheet', 'Sheet A2 · 2 of 6'],
    ['Previous sheet', 'Sheet B3 · 6 of 6'],
  ])('%s goes from the first sheet to %s', async (buttonName, expectedTitle) => {
    await openTemplate();
    await pressControl(/^Sheet A1\./);
    await pressControl(buttonName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('has no paging buttons for a single sheet', async () => {
    await openTemplate({ boardSizeMm: 150 });
    await pressControl('Sheet A1. Nails 0–199');
    expect(screen.getByText('Sheet A1 · 1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next sheet' })).toBeNull();
  });

  it.each([
    ['Close', () => pressControl('Close')],
    ['the system back button', () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose())],
  ])('returns to the map with %s', async (_, close) => {
    await openTemplate();
    await pressControl(/^Sheet A1\./);
    await close();
    expect(screen.queryByText('Sheet A1 · 1 of 6')).toBeNull();
  });
});

describe('printing and sharing', () => {
  it('shares a file that is named after the design and stored with it', async () => {
    const { printing } = await openTemplate({ name: 'Бабушка 1/2' });
    await pressControl('Share PDF');
    expect(printing.sharePdf).toHaveBeenCalledWith(
      'file:///documents/designs/design-1/exports/Бабушка-1-2-template-A4.pdf',
      'Бабушка-1-2-template-A4.pdf',
    );
  });

  it('prints on the chosen paper', async () => {
    const services = await openTemplate();
    await pressControl('Letter', 'radio');
    await pressControl('Print');
    const [overview] = readLastPdf(services, services.printing.printPdf).pages;
    expect(overview.widthMm).toBeCloseTo(215.9);
  });

  it('prints the thread length, and the size in the units from Settings', async () => {
    const services = await openTemplate({ settings: { units: 'cm' } });
    await pressControl('Print');
    const [overview] = readLastPdf(services, services.printing.printPdf).pages;
    expect(getPageText(overview)).toMatch(/50 cm across[^]*at least 813 m/);
  });

  it('shows that it is preparing until the dialog opens, and no error afterwards', async () => {
    const { files } = await openTemplate();
    const finishWrite = deferFileWrite(files);
    await pressControl('Print');
    expect(screen.getByRole('button', { name: 'Preparing…' })).toBeBusy();
    await finishWrite();
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('ignores Share PDF while it is preparing to print', async () => {
    const { files, printing } = await openTemplate();
    const finishWrite = deferFileWrite(files);
    await pressControl('Print');
    await pressControl('Share PDF');
    await finishWrite();
    expect(printing.printPdf).toHaveBeenCalledTimes(1);
    expect(printing.sharePdf).not.toHaveBeenCalled();
  });

  it('opens no dialog after the maker has left the screen', async () => {
    const { files, printing } = await openTemplate();
    const finishWrite = deferFileWrite(files);
    await pressControl('Print');
    await pressControl('Go back');
    await finishWrite();
    expect(printing.printPdf).not.toHaveBeenCalled();
  });

  it.each([
    ['Print', 'printPdf', 'Printing didn’t start'],
    ['Share PDF', 'sharePdf', 'The PDF couldn’t be shared'],
  ])('explains a failure of %s and repeats it on retry', async (buttonName, method, expectedTitle) => {
    const { printing } = await openTemplate();
    printing[method].mockRejectedValueOnce(new Error('Native module failed'));
    await pressControl(buttonName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressControl('Try again');
    expect(printing[method]).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(expectedTitle)).toBeNull();
  });

  it.each([
    ['ENOSPC: no space left on device', 'Your phone’s storage is full'],
    ['EIO: i/o error', 'The PDF couldn’t be made'],
  ])('explains the write error %s', async (errorMessage, expectedTitle) => {
    const { files, printing } = await openTemplate();
    jest.spyOn(files, 'writeFile').mockRejectedValue(new Error(errorMessage));
    await pressControl('Print');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(printing.printPdf).not.toHaveBeenCalled();
  });
});

describe('the nail list', () => {
  async function shareNailList() {
    await pressControl('Design options');
    await chooseMenuItem('Share nail list');
  }

  it('is shared from the menu of Design detail as UTF-8 text', async () => {
    const { files, printing } = await openDetail({ name: 'Zoë' });
    await shareNailList();
    const [uri, fileName] = printing.shareText.mock.lastCall;
    const text = Buffer.from(files.readFile(uri)).toString('utf8');
    expect(fileName).toBe('Zoë-nail-list.txt');
    expect(text).toMatch(/^Zoë\n/);
    expect(text).toContain(' 1-10:   37  74 111 148 185    22  59  96 133 170\n11-12:    7  44\n');
  });

  it('reports a failure of the share sheet', async () => {
    const { printing } = await openDetail();
    printing.shareText.mockRejectedValue(new Error('Native module failed'));
    await shareNailList();
    expect(screen.getByText('The nail list couldn’t be shared.')).toBeOnTheScreen();
  });
});
