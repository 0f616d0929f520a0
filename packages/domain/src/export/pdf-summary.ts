import escapeHtml from 'escape-html';

import { getSegmentPath, layOutDonut } from '../charts/donut-geometry';
import { formatAmount } from '../money/amount';
import { listCategoryShares, type CategoryShare } from '../reports/category-shares';
import { listMemberTotals } from '../reports/member-totals';
import { summarizeSpending } from '../spending/summarize-spending';
import type { PdfDocument } from './pdf-document';

const DONUT_SIZE = { diameter: 210, thickness: 34 };

function renderTotal(totalMinor: number, { target, text }: PdfDocument): string {
  return escapeHtml(formatAmount(totalMinor, target.defaultCurrency, text.locale));
}

export function renderCategory(categoryId: string, document: PdfDocument): string {
  const { name, color } = document.getCategory(categoryId);
  return `<span class="swatch" style="background:${escapeHtml(color)}"></span>${escapeHtml(name)}`;
}

function renderTile(label: string, valueHtml: string): string {
  return `<div class="tile"><span class="label">${escapeHtml(label)}</span><b>${valueHtml}</b></div>`;
}

function renderDonut(shares: readonly CategoryShare[], document: PdfDocument): string {
  const paths = layOutDonut(shares, (share) => share.totalMinor).map((segment) => {
    const color = escapeHtml(document.getCategory(segment.item.categoryId).color);
    return `<path d="${getSegmentPath(segment, DONUT_SIZE)}" stroke="${color}"/>`;
  });
  if (paths.length === 0) return '';
  const { diameter, thickness } = DONUT_SIZE;
  return `<svg width="${diameter}" height="${diameter}" fill="none" stroke-width="${thickness}">${paths.join('')}</svg>`;
}

function renderCategoryTable(shares: readonly CategoryShare[], document: PdfDocument): string {
  const percentFormat = new Intl.NumberFormat(document.text.locale, { style: 'percent' });
  const rows = shares.map(
    ({ categoryId, share, totalMinor }) => `<tr>
      <td>${renderCategory(categoryId, document)}</td>
      <td class="number muted" width="50">${share > 0 ? percentFormat.format(share) : ''}</td>
      <td class="number" width="130"><b>${renderTotal(totalMinor, document)}</b></td>
    </tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

function renderMemberSection(document: PdfDocument): string {
  const { entries, target, getMemberName, text } = document;
  if (getMemberName === null) return '';
  const rows = listMemberTotals(entries, target).map(
    ({ ownerId, totalMinor }) => `<tr>
      <td>${escapeHtml(getMemberName(ownerId))}</td>
      <td class="number"><b>${renderTotal(totalMinor, document)}</b></td>
    </tr>`,
  );
  return `<h2>${escapeHtml(text.byMember)}</h2><table>${rows.join('')}</table>`;
}

/** Renders the first page: the totals, the donut chart and the category and member tables. */
export function renderSummaryPage(document: PdfDocument): string {
  const { text } = document;
  const summary = summarizeSpending(document.entries, document.target);
  const shares = listCategoryShares(summary);
  const topShare = shares.find(({ share }) => share > 0);
  const tiles = [
    renderTile(text.totalSpent, renderTotal(summary.totalMinor, document)),
    renderTile(text.entries, summary.entryCount.toLocaleString(text.locale)),
    topShare
      ? renderTile(text.topCategory, escapeHtml(document.getCategory(topShare.categoryId).name))
      : '',
  ];

  return `<section>
    <div class="brand">${escapeHtml(text.appName)}</div>
    <h1>${escapeHtml(text.title)}</h1>
    <div class="period">${escapeHtml(text.period)}</div>
    <div class="tiles">${tiles.join('')}</div>
    <h2>${escapeHtml(text.byCategory)}</h2>
    <div class="breakdown">${renderDonut(shares, document)}${renderCategoryTable(shares, document)}</div>
    ${renderMemberSection(document)}
  </section>`;
}
