import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isStorageFullError } from '../storage/errors';
import { createFileName } from '../template/fileName';
import { useServices } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';
import { useExportFile } from './useExportFile';
import { useSettings } from './useSettings';

const PREPARATION_FAILURE = { title: 'The PDF couldn’t be made', message: 'Nothing was printed or shared.' };
const STORAGE_FAILURE = { title: 'Your phone’s storage is full', message: 'Free up some space to save the PDF.' };
const DIALOG_FAILURES = {
  print: { title: 'Printing didn’t start', message: 'Check the printer, or share the PDF and print it elsewhere.' },
  share: { title: 'The PDF couldn’t be shared', message: 'Your phone’s share menu didn’t open.' },
};

function describeFailure(error, { destination, isPrepared }) {
  if (isPrepared) return DIALOG_FAILURES[destination];
  return isStorageFullError(error) ? STORAGE_FAILURE : PREPARATION_FAILURE;
}

/** Metro evaluates every imported module at start-up, so the PDF library is required on first use instead. */
function loadPdfModule() {
  return require('../template/createTemplatePdf');
}

function waitForFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/**
 * Makes the template PDF on `paper` and hands it to a destination, 'print' or 'share'.
 * `preparingDestination` is set while the PDF is being made; `failure` is `{ title, message }` after an error.
 */
export function useTemplateExport({ design, pattern }, paper) {
  const navigation = useNavigation();
  const { printing } = useServices();
  const { settings } = useSettings();
  const writeExportFile = useExportFile();
  const { runAction, isRunning, error } = useAsyncAction();
  const [job, setJob] = useState(null);

  async function runJob(destination) {
    setJob({ destination, isPrepared: false });
    // Making the PDF blocks this thread, so the busy button is drawn first.
    await waitForFrame();
    const bytes = await loadPdfModule().createTemplatePdf({
      design: { ...design, threadLengthM: pattern.threadLengthM, units: settings.units },
      paper,
    });
    // iOS names a print job after the percent-encoded URI, which would garble a name outside ASCII.
    const fileName = createFileName(destination === 'print' ? 'Threadlight' : design.name, `template-${paper}.pdf`);
    const uri = await writeExportFile(design.id, fileName, bytes);
    setJob({ destination, isPrepared: true });

    if (!navigation.isFocused()) return;
    await (destination === 'print' ? printing.printPdf(uri) : printing.sharePdf(uri, fileName));
  }

  const exportTemplate = (destination) => runAction(() => runJob(destination));

  return {
    exportTemplate,
    retryExport: () => exportTemplate(job.destination),
    preparingDestination: isRunning && !job.isPrepared ? job.destination : null,
    failure: error && describeFailure(error, job),
  };
}
