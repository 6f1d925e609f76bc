import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';

import packageJson from '../../package.json';
import { createPrinting } from '../../src/services/printing';
import { createCodedError } from '../support/errors';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_URI = 'file:///documents/Anna-template-A4.pdf';
const TEXT_URI = 'file:///documents/Anna-nails.txt';

beforeEach(() => {
  printAsync.mockReset().mockResolvedValue(null);
  shareAsync.mockReset().mockResolvedValue(null);
});

it('prints the file by its URI, which passes the bytes unchanged', async () => {
  await createPrinting().printPdf(PDF_URI);
  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

it('resolves when iOS reports that the print dialog was cancelled', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(createPrinting().printPdf(PDF_URI)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(createPrinting().printPdf(PDF_URI)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it.each([
  ['sharePdf', PDF_URI, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ['shareText', TEXT_URI, { mimeType: 'text/plain', UTI: 'public.plain-text' }],
])('%s opens the share sheet with the type of the file', async (method, uri, expectedType) => {
  await createPrinting()[method](uri, 'Anna');
  expect(shareAsync).toHaveBeenCalledWith(uri, { ...expectedType, dialogTitle: 'Anna' });
});

it('rejects when the share sheet fails', async () => {
  shareAsync.mockRejectedValue(createCodedError('ERR_SHARING_FAILED'));
  await expect(createPrinting().sharePdf(PDF_URI, 'Anna')).rejects.toThrow('ERR_SHARING_FAILED');
});

describe('the iOS source of expo-print', () => {
  const source = readFileSync('node_modules/expo-print/ios/ExpoPrintWithPrinter.swift', 'utf8');

  it('is patched to print single-sided', () => {
    expect(source.match(/printInfo\.duplex = .*/g)).toEqual(['printInfo.duplex = UIPrintInfo.Duplex.none']);
  });

  it('is built instead of the prebuilt framework', () => {
    expect(packageJson.expo.autolinking.ios.buildFromSource).toContain('expo-print');
  });

  it('rejects a cancelled dialog with the exception behind ERR_PRINT_INCOMPLETE', () => {
    expect(source).toContain('promise.reject(PrintIncompleteException())');
  });
});
