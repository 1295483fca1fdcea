import type { Printer } from '../../src/device/Printer';

import { downloadFile } from './browserFiles';

/** A browser cannot write a PDF by itself, so sharing downloads the document's HTML. */
export const browserPrinter: Printer = {
  printHtml: async (html) => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
  sharePdf: (html, fileName) =>
    downloadFile({
      name: `${fileName}.html`,
      mimeType: 'text/html',
      bytes: new TextEncoder().encode(html),
    }),
};
