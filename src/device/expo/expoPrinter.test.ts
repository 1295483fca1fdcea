import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExpoPrinter } from './expoPrinter';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ regionCode: 'DE' }],
  getCalendars: () => [{}],
}));

const html = '<p>Quote</p>';

beforeEach(() => jest.mocked(printAsync).mockReset());

function mockPrintError(code: string) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

function mockRenderedPdf() {
  const file = new File(Paths.cache, 'rendered.pdf');
  file.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

test("prints on the region's paper size, with margins", async () => {
  await createExpoPrinter().printHtml(html);

  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printAsync).toHaveBeenCalledWith({ html, width: 595, height: 842, margins });
});

test('resolves when the user closes the print dialog', async () => {
  mockPrintError('ERR_PRINT_INCOMPLETE');

  await expect(createExpoPrinter().printHtml(html)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  mockPrintError('ERR_PRINTING_JOB_FAILED');

  await expect(createExpoPrinter().printHtml(html)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('ignores a second concurrent call', async () => {
  const printer = createExpoPrinter();

  await Promise.all([printer.printHtml(html), printer.printHtml(html)]);

  expect(printAsync).toHaveBeenCalledTimes(1);
});

test('shares the PDF under the given file name', async () => {
  jest.useFakeTimers();
  mockRenderedPdf();

  await createExpoPrinter().sharePdf(html, 'Quote.pdf');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Quote\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test('deletes the file that expo-print rendered', async () => {
  jest.useFakeTimers();
  const renderedFile = mockRenderedPdf();

  await createExpoPrinter().sharePdf(html, 'Quote.pdf');

  expect(renderedFile.exists).toBe(false);
});
