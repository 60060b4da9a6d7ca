export interface PickedDocument {
  name: string;
  /** Some Android file providers report no size. */
  sizeBytes: number | undefined;
  /** The value to append to a `FormData`. */
  formPart: Blob;
}

export interface DocumentAdapters {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system's print dialog. Also resolves when the user cancels. */
  printHtml(html: string): Promise<void>;
  /** Renders `html` as a PDF named `fileName` and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
}
