import type { IsoDate } from '../calendar/dates';
import type { ExportSource } from './export-source';

/** The translated text of a PDF export, and its regional formats. */
export interface PdfText {
  locale: string;
  formatDate(date: IsoDate): string;
  formatPageTitle(pageNumber: number, pageCount: number): string;
  appName: string;
  title: string;
  period: string;
  totalSpent: string;
  entries: string;
  topCategory: string;
  byCategory: string;
  byMember: string;
  date: string;
  description: string;
  category: string;
  paidBy: string;
  amount: string;
  refund: string;
}

export interface PdfDocument extends ExportSource {
  text: PdfText;
}

/** The web view that prints the file holds the whole document in memory. */
export const MAX_PDF_ENTRY_COUNT = 5000;

export const PDF_STYLES = `
@page { margin: 36pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #111114; font: 11px/14px -apple-system, Roboto, Inter, sans-serif; }
.brand { color: #0866DD; font-size: 13px; font-weight: 700; }
h1 { margin: 10px 0 2px; font-size: 30px; line-height: 36px; }
h2 { margin: 26px 0 10px; font-size: 15px; line-height: 20px; }
.period { color: #66666E; font-size: 14px; line-height: 20px; }
.tiles { display: flex; gap: 10px; margin-top: 22px; }
.tile { flex: 1 1 auto; padding: 14px 16px; border-radius: 14px; background: #F2F2F7; }
.tile b { display: block; margin-top: 4px; font-size: 21px; line-height: 26px; }
.label, th { color: #66666E; font-size: 9px; letter-spacing: 0.5px; text-transform: uppercase; }
.breakdown { display: flex; align-items: flex-start; gap: 32px; }
.breakdown svg { flex: none; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: 4.5px 10px 4.5px 0; text-align: left; vertical-align: top; word-wrap: break-word; }
th { border-bottom: 1px solid #111114; }
td { border-bottom: 1px solid #E5E5EA; }
.number { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }
.muted { color: #66666E; }
.refund { color: #1E7F43; }
.swatch { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 4px; }
.page { page-break-before: always; }
.page header { display: flex; justify-content: space-between; align-items: baseline; }
.page h2 { margin-top: 0; }
`;
