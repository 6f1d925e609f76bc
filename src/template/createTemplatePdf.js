import { Duplex, PDFDocument, PrintScaling, StandardFonts } from '@cantoo/pdf-lib';
import { drawOverview } from './drawOverview';
import { drawSheet } from './drawSheet';
import { addPdfPage } from './pdfPage';
import { layOutTemplate } from './templateLayout';

/**
 * Returns the bytes of the true-size template: one overview page, then the sheets in reading order.
 * `design` has the board settings and `name`, and optionally `threadLengthM` and `units`. `paper` is 'A4' or 'Letter'.
 */
export async function createTemplatePdf({ design, paper }) {
  const layout = layOutTemplate(design, paper);
  // Without updateMetadata the file holds no timestamp, so the same input gives the same bytes.
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(design.name);
  document.setCreator('Threadlight');

  const preferences = document.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);
  preferences.setPickTrayByPDFSize(true);

  const fonts = {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  addPdfPage(document, drawOverview(layout, design), fonts);
  layout.sheets.forEach((sheet) => addPdfPage(document, drawSheet(layout, sheet), fonts));

  // Without object streams the oldest printer firmware reads the file too.
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
