/** Writes an export to a temporary file and opens the system share sheet with it. */
export interface FileExporter {
  /** Shares `chunks`, concatenated and encoded as UTF-8, as a CSV file. */
  shareCsv(fileName: string, chunks: readonly string[]): Promise<void>;
  /** Prints `html` to a PDF file and shares it. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
