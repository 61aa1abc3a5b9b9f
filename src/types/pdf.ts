/** A run of upright text. Coordinates are points from the page's top-left corner. */
export interface PdfTextItem {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  width: number;
  height: number;
}

export interface PdfText {
  pages: PdfTextItem[][];
  /** The non-empty title, author, subject, creator and producer fields. */
  metadata: string[];
}

export interface PdfExtractionOptions {
  password?: string;
  /** Awaited after each page. A rejection stops the extraction. */
  onPageExtracted?: (pageNumber: number, pageCount: number) => Promise<void>;
}

/** Rejects with a `StatementImportError` for a protected, corrupt or oversized PDF. */
export type ExtractPdfText = (
  bytes: Uint8Array,
  options?: PdfExtractionOptions,
) => Promise<PdfText>;
