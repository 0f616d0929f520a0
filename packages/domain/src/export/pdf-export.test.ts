import { buildEntry } from '../../../../test/support/build-documents';
import { buildExportSource, PDF_TEXT } from '../../../../test/support/build-export';
import { generatePdfChunks } from './pdf-export';

function exportHtml(entryFields, overrides) {
  const source = buildExportSource(entryFields.map(buildEntry), overrides);
  return [...generatePdfChunks({ ...source, text: PDF_TEXT })].join('');
}

describe('generatePdfChunks', () => {
  it('escapes notes, category names and member names', () => {
    const markup = '<img src=x>';
    const html = exportHtml([{ note: markup, categoryId: markup }], {
      getMemberName: () => markup,
    });

    expect(html).not.toContain(markup);
  });

  it('lists every entry once across its pages', () => {
    expect(
      exportHtml(Array(100).fill({ note: 'Corner market' })).match(/Corner market/g),
    ).toHaveLength(100);
  });

  it('repeats the table header on each page', () => {
    expect(exportHtml(Array(100).fill({})).match(/<thead>/g)).toHaveLength(4);
  });

  it('draws no segment for a category that refunds made negative', () => {
    expect(exportHtml([{}, { categoryId: 'fun', isRefund: true }]).match(/<path/g)).toHaveLength(1);
  });

  it('has no member section in a personal export', () => {
    expect(exportHtml([{}])).not.toContain(PDF_TEXT.byMember);
  });
});
