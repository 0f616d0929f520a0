import { parse } from 'papaparse';

import { buildEntry } from '../../../../test/support/build-documents';
import { buildExportSource } from '../../../../test/support/build-export';
import { generateCsvChunks } from './csv-export';

function exportCsv(entryFields, { decimalMark = '.', ...overrides } = {}) {
  const source = buildExportSource(entryFields.map(buildEntry), overrides);
  return [...generateCsvChunks(source, decimalMark)].join('');
}

function exportRows(entryFields, options) {
  return parse(exportCsv(entryFields, options), { header: true, skipEmptyLines: true }).data;
}

describe('generateCsvChunks', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1'])(
    'keeps the note and category %j as text',
    (text) => {
      expect(exportRows([{ note: text, categoryId: text }])).toMatchObject([
        { Description: `'${text}`, Category: `'${text}` },
      ]);
    },
  );

  it('keeps an item label and a member name as text', () => {
    const items = [{ label: '=A1', amountMinor: 500, categoryId: 'fun' }];

    expect(exportRows([{ items }], { getMemberName: () => '@Sam' })).toMatchObject([
      { Items: "'=A1 5.00 (Fun)", 'Paid by': "'@Sam" },
    ]);
  });

  it('starts with the UTF-8 byte order mark', () => {
    const bytes = new TextEncoder().encode(exportCsv([{ note: 'καφές' }]));

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('preserves quotes, commas, line breaks and Greek in a note', () => {
    const note = 'καφές, "large"\nto go';

    expect(exportRows([{ note }])[0].Description).toBe(note);
  });

  it('writes a refund as a negative number', () => {
    expect(exportRows([{ isRefund: true }])).toMatchObject([{ Amount: '-10.00', Type: 'Refund' }]);
  });

  it('writes a foreign amount with its own digits and its converted value', () => {
    const entry = {
      amountMinor: 1500,
      currency: 'JPY',
      rateToDefault: '0.0067',
      rateCurrency: 'USD',
    };

    expect(exportRows([entry])).toMatchObject([{ Amount: '1500', 'Converted to USD': '10.05' }]);
  });

  it('leaves the converted value empty without a rate', () => {
    expect(exportRows([{ currency: 'INR' }])[0]['Converted to USD']).toBe('');
  });

  it('separates with semicolons where the comma is the decimal mark', () => {
    expect(exportCsv([{}], { decimalMark: ',' })).toContain('2026-03-21;;Groceries;10,00;USD');
  });

  it('writes one row per entry across chunks', () => {
    expect(exportRows(Array(601).fill({}))).toHaveLength(601);
  });
});
