export interface PrintJob {
  /** Shown in the print queue, and the default file name of "Save as PDF". */
  name: string;
  /** One page, without a `data:` prefix. */
  pngBase64: string;
}

export interface Printer {
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printImage(job: PrintJob): Promise<void>;
}
