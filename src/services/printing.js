import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS rejects with this code when the print dialog is closed without printing. Android resolves.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/**
 * Hands local files to the system's print dialog and share sheet. Every method resolves when the user cancels.
 * Android reads the file after the promise has resolved, so the caller keeps the file.
 */
export function createPrinting() {
  return {
    async printPdf(uri) {
      try {
        await printAsync({ uri });
      } catch (error) {
        if (error.code !== PRINT_CANCELLED_CODE) throw error;
      }
    },
    sharePdf(uri, fileName) {
      return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
    },
    shareText(uri, fileName) {
      return shareAsync(uri, { mimeType: 'text/plain', UTI: 'public.plain-text', dialogTitle: fileName });
    },
  };
}
