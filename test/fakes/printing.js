/** Fake of the printing service. Every method is a Jest mock that resolves, as it does on success and on cancel. */
export function createFakePrinting() {
  return {
    printPdf: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
}
