import { yieldToEventLoop } from '@tallypaw/domain/scheduling/yield-to-event-loop';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '@/lib/services/file-exporter';

/** iOS takes page margins from this option; Android takes them from the document's `@page` rule. */
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/**
 * Returns a path in an emptied cache directory. The previous export is deleted here instead of
 * after sharing, because an Android share target can read the file after `shareAsync` resolves.
 */
function prepareOutputFile(fileName: string): File {
  const outputDirectory = new Directory(Paths.cache, 'exports');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();
  return new File(outputDirectory, fileName);
}

export const deviceFileExporter: FileExporter = {
  async shareCsv(fileName, chunks) {
    const file = prepareOutputFile(fileName);
    file.create();
    // Bytes instead of strings, so that no native string conversion can drop the byte order mark.
    const encoder = new TextEncoder();
    for (const chunk of chunks) {
      file.write(encoder.encode(chunk), { append: true });
      await yieldToEventLoop();
    }
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = prepareOutputFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
