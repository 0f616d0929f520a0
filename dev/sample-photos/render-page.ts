import sharp from 'sharp';

/** One printed line: a text per column. */
export type PageLine = readonly string[];

export interface PageLayout {
  width: number;
  fontFamily: string;
  columns: readonly { x: number; anchor: 'start' | 'end' }[];
}

export const FONT_SIZE = 26;
const LINE_HEIGHT = 42;
const MARGIN = 70;

export const RECEIPT_LAYOUT: PageLayout = {
  width: 640,
  fontFamily: 'DejaVu Sans Mono',
  columns: [
    { x: 50, anchor: 'start' },
    { x: 590, anchor: 'end' },
  ],
};

export function getBaseline(lineIndex: number): number {
  return MARGIN + lineIndex * LINE_HEIGHT;
}

/** Prints `lines` on paper and returns a JPEG. The texts must need no XML escaping. */
export function renderPage(lines: readonly PageLine[], layout: PageLayout): Promise<Buffer> {
  const texts = lines.flatMap((line, lineIndex) =>
    layout.columns.map(
      ({ x, anchor }, columnIndex) =>
        `<text x="${x}" y="${getBaseline(lineIndex)}" text-anchor="${anchor}">${line[columnIndex] ?? ''}</text>`,
    ),
  );
  const svg = `<svg width="${layout.width}" height="${getBaseline(lines.length)}" font-family="${layout.fontFamily}" font-size="${FONT_SIZE}" fill="#222">
    <rect width="100%" height="100%" fill="#fbfaf5"/>${texts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
