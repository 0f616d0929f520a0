import type { DateRange } from '@tallypaw/domain/calendar/dates';
import { generateCsvChunks } from '@tallypaw/domain/export/csv-export';
import type { ExportFormat } from '@tallypaw/domain/export/export-format';
import type { ExportSource } from '@tallypaw/domain/export/export-source';
import type { PdfText } from '@tallypaw/domain/export/pdf-document';
import { generatePdfChunks } from '@tallypaw/domain/export/pdf-export';
import { yieldToEventLoop } from '@tallypaw/domain/scheduling/yield-to-event-loop';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useServices } from '@/hooks/use-services';

interface ExportRequest {
  format: ExportFormat;
  range: DateRange;
  source: ExportSource;
}

/** Produces each chunk in its own task, so that a long export never blocks touches. */
async function collectChunks(chunks: Iterable<string>): Promise<string[]> {
  const collectedChunks: string[] = [];
  for (const chunk of chunks) {
    collectedChunks.push(chunk);
    await yieldToEventLoop();
  }
  return collectedChunks;
}

/** Returns the mutation that builds an export and opens the share sheet with it. */
export function useShareExport(): UseMutationResult<void, Error, ExportRequest> {
  const { t } = useTranslation('export');
  const { fileExporter, locale } = useServices();
  const { formatDate, formatShortDate } = useDateFormat();

  function getPdfText({ range, source }: ExportRequest): PdfText {
    const isSingleYear = range.start.slice(0, 4) === range.end.slice(0, 4);
    return {
      ...t('pdf.labels', { returnObjects: true }),
      locale: locale.languageTag,
      appName: t('pdf.appName'),
      title: t(source.getMemberName ? 'pdf.householdTitle' : 'pdf.title'),
      period: t('pdf.period', { start: formatDate(range.start), end: formatDate(range.end) }),
      formatDate: (date) => (isSingleYear ? formatShortDate(date) : date),
      formatPageTitle: (pageNumber, pageCount) => t('pdf.pageTitle', { pageNumber, pageCount }),
    };
  }

  return useMutation({
    mutationFn: async (request: ExportRequest) => {
      const { format, range, source } = request;
      const fileName = `tallypaw_${range.start}_${range.end}.${format}`;
      if (format === 'csv') {
        const chunks = await collectChunks(generateCsvChunks(source, locale.decimalMark));
        return fileExporter.shareCsv(fileName, chunks);
      }
      const chunks = await collectChunks(
        generatePdfChunks({ ...source, text: getPdfText(request) }),
      );
      return fileExporter.sharePdf(fileName, chunks.join(''));
    },
  });
}
