import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import type { Printer } from '../Printer';

import { expoFiles } from './expoFiles';
import { getDeviceLocale } from './getDeviceLocale';
import { hasErrorCode } from './hasErrorCode';

// All sizes are in points.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE', 'PR'];

// iOS ignores the document's @page margins, and Android ignores this option.
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getPrintOptions(html: string): FilePrintOptions {
  const usesLetter = LETTER_REGION_CODES.includes(getDeviceLocale().regionCode);
  return { html, margins: IOS_MARGINS, ...(usesLetter ? LETTER_SIZE : A4_SIZE) };
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync(getPrintOptions(html));
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog.
    if (!hasErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) throw error;
  }
}

async function sharePdf(html: string, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync(getPrintOptions(html));
  const renderedFile = new File(uri);
  const bytes = await renderedFile.bytes();
  renderedFile.delete();
  await expoFiles.shareFile({ name: fileName, mimeType: 'application/pdf', bytes });
}

export function createExpoPrinter(): Printer {
  let isBusy = false;

  // expo-print and expo-sharing both throw on a second concurrent call.
  async function runUnlessBusy(task: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    isBusy = true;
    try {
      await task();
    } finally {
      isBusy = false;
    }
  }

  return {
    printHtml: (html) => runUnlessBusy(() => printHtml(html)),
    sharePdf: (html, fileName) => runUnlessBusy(() => sharePdf(html, fileName)),
  };
}
