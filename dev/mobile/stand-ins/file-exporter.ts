import type { FileExporter } from '@/lib/services/file-exporter';

interface SharedFile {
  fileName: string;
  /** The CSV text, or the HTML that the phone would print. */
  content: string;
}

interface FileExporterStandIn extends FileExporter {
  readonly sharedFiles: SharedFile[];
  failNextShare(): void;
}

/** Records shared files in memory and passes each one to `onShare`. */
export function createFileExporterStandIn(
  onShare?: (file: SharedFile) => void,
): FileExporterStandIn {
  const sharedFiles: SharedFile[] = [];
  let shouldFail = false;

  async function shareFile(file: SharedFile): Promise<void> {
    if (shouldFail) {
      shouldFail = false;
      throw new Error(`sharing ${file.fileName} rejected after failNextShare()`);
    }
    sharedFiles.push(file);
    onShare?.(file);
  }

  return {
    sharedFiles,
    failNextShare() {
      shouldFail = true;
    },
    shareCsv: (fileName, chunks) => shareFile({ fileName, content: chunks.join('') }),
    sharePdf: (fileName, html) => shareFile({ fileName, content: html }),
  };
}

/** Saves `file` through the browser's download. A browser cannot print to a file, so a PDF stays HTML. */
export function downloadSharedFile({ fileName, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
  URL.revokeObjectURL(link.href);
}
