import escapeHtml from 'escape-html';

import type { Entry } from '../documents/entry';
import { formatAmount } from '../money/amount';
import { getEntrySpend } from '../spending/summarize-spending';
import { getSignedAmount } from './export-source';
import { PDF_STYLES, type PdfDocument } from './pdf-document';
import { renderCategory, renderSummaryPage } from './pdf-summary';

/** In CSS pixels. `PAGE_ROWS_HEIGHT` is below the page's height, since row heights are estimates. */
const PAGE_ROWS_HEIGHT = 800;
const ROW_PADDING_HEIGHT = 10;
const LINE_HEIGHT = 14;

const NOTE_LINE_LENGTH = 36;
const NAME_LINE_LENGTH = 18;

function isForeign(entry: Entry, document: PdfDocument): boolean {
  return entry.currency !== document.target.defaultCurrency;
}

function estimateRowHeight(entry: Entry, document: PdfDocument): number {
  const lineCount = Math.max(
    isForeign(entry, document) ? 2 : 1,
    Math.ceil(entry.note.length / NOTE_LINE_LENGTH),
    Math.ceil(document.getCategory(entry.categoryId).name.length / NAME_LINE_LENGTH),
    Math.ceil((document.getMemberName?.(entry.ownerId).length ?? 0) / NAME_LINE_LENGTH),
  );
  return ROW_PADDING_HEIGHT + lineCount * LINE_HEIGHT;
}

/** Pages are cut here because the iOS web view does not repeat a table's header on each page. */
function paginateEntries(document: PdfDocument): Entry[][] {
  const pages: Entry[][] = [];
  let remainingHeight = 0;
  for (const entry of document.entries) {
    const rowHeight = estimateRowHeight(entry, document);
    if (rowHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = PAGE_ROWS_HEIGHT;
    }
    pages.at(-1)?.push(entry);
    remainingHeight -= rowHeight;
  }
  return pages;
}

function renderAmount(entry: Entry, document: PdfDocument): string {
  const { target, text } = document;
  const amountHtml = escapeHtml(formatAmount(getSignedAmount(entry), entry.currency, text.locale));
  const spendMinor = isForeign(entry, document) ? getEntrySpend(entry, target) : null;
  if (spendMinor === null) return amountHtml;
  const spendText = formatAmount(spendMinor, target.defaultCurrency, text.locale);
  return `${escapeHtml(spendText)}<div class="muted">${amountHtml}</div>`;
}

function renderRow(entry: Entry, document: PdfDocument): string {
  const { text, getMemberName } = document;
  const refundHtml = entry.isRefund ? `<b class="refund">${escapeHtml(text.refund)}</b> ` : '';
  return `<tr>
    <td class="muted">${escapeHtml(text.formatDate(entry.date))}</td>
    <td dir="auto">${refundHtml}${escapeHtml(entry.note)}</td>
    <td>${renderCategory(entry.categoryId, document)}</td>
    ${getMemberName ? `<td>${escapeHtml(getMemberName(entry.ownerId))}</td>` : ''}
    <td class="number">${renderAmount(entry, document)}</td>
  </tr>`;
}

function renderEntryPage(entries: readonly Entry[], title: string, document: PdfDocument): string {
  const { text, getMemberName } = document;
  return `<section class="page">
    <header><h2>${escapeHtml(title)}</h2><span class="muted">${escapeHtml(text.period)}</span></header>
    <table>
      <thead><tr>
        <th width="90">${escapeHtml(text.date)}</th>
        <th>${escapeHtml(text.description)}</th>
        <th width="140">${escapeHtml(text.category)}</th>
        ${getMemberName ? `<th width="110">${escapeHtml(text.paidBy)}</th>` : ''}
        <th width="110" class="number">${escapeHtml(text.amount)}</th>
      </tr></thead>
      <tbody>${entries.map((entry) => renderRow(entry, document)).join('')}</tbody>
    </table>
  </section>`;
}

/** Yields the HTML of a PDF export a page at a time, so that the caller can yield to the event loop. */
export function* generatePdfChunks(document: PdfDocument): Generator<string> {
  const { text } = document;
  yield `<!DOCTYPE html><html><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(text.title)}</title><style>${PDF_STYLES}</style></head><body>`;
  yield renderSummaryPage(document);
  const pages = paginateEntries(document);
  for (const [index, entries] of pages.entries()) {
    yield renderEntryPage(entries, text.formatPageTitle(index + 1, pages.length), document);
  }
  yield '</body></html>';
}
