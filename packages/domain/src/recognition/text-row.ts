/** A piece of text without wide gaps. Positions are pixels in the upright, deskewed photo. */
export interface TextCell {
  text: string;
  left: number;
  right: number;
  height: number;
  /** The recogniser's mean character probability, from 0 to 1. */
  confidence: number;
}

/** The cells of one printed line, from left to right. */
export type TextRow = TextCell[];

export function getRowText(row: TextRow): string {
  return row.map((cell) => cell.text).join(' ');
}
