/** Closing the system dialog is not an error. A call made while a dialog is open does nothing. */
export interface Printer {
  printHtml: (html: string) => Promise<void>;
  /** `fileName` includes the extension, and no path separator. */
  sharePdf: (html: string, fileName: string) => Promise<void>;
}
